from dev.seed.groups import SampleGroup


async def seed_chits(jyoti: SampleGroup, sahyadri: SampleGroup) -> None:
    pass
