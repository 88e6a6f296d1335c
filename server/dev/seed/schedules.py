from dev.seed.groups import SampleGroup


async def seed_schedules(jyoti: SampleGroup, sahyadri: SampleGroup) -> None:
    pass
