from dev.seed.groups import SampleGroup


async def seed_loans(jyoti: SampleGroup, sahyadri: SampleGroup) -> None:
    pass
