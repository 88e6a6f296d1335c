from dev.seed.groups import SampleGroup


async def seed_cashbook(jyoti: SampleGroup, sahyadri: SampleGroup) -> None:
    pass
