"""Runs the backup and restore commands of docs/deployment.md."""

from dataclasses import replace

from faults.deployment import run_deployment
from faults.services import find_postgres_program, run_command, run_postgres
from faults.workload import assert_stored_exactly_once, create_workload


async def test_backup_restores_into_a_new_cluster(tmp_path):
    dump_path, archive_path = tmp_path / "mandali.dump", tmp_path / "media.tar"
    with run_postgres() as postgres:
        async with run_deployment(postgres, tmp_path / "original") as original:
            workload = await create_workload(original)
            await workload.record_payment()
            run_command(find_postgres_program("pg_dump"), "--format=custom", f"--file={dump_path}", postgres.get_url())
            run_command("tar", "-cf", archive_path, "-C", original.media_directory, ".")

    media_directory = tmp_path / "restored" / "media"
    media_directory.mkdir(parents=True)
    with run_postgres() as postgres:
        postgres.run_sql("CREATE ROLE mandali_tenant NOLOGIN", "GRANT mandali_tenant TO CURRENT_USER")
        options = ["--no-owner", "--single-transaction", f"--dbname={postgres.get_url()}"]
        run_command(find_postgres_program("pg_restore"), *options, dump_path)
        run_command("tar", "-xf", archive_path, "-C", media_directory)
        async with run_deployment(postgres, media_directory.parent) as restored:
            workload.admin = replace(workload.admin, http=restored.http)
            workload.member = replace(workload.member, http=restored.http)
            await workload.record_payment()

            await assert_stored_exactly_once(restored, workload.admin, workload.verified_ids)
        assert postgres.run_sql("SET ROLE mandali_tenant", "SELECT count(*) FROM payments") == ["0"]
