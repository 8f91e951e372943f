import os
from datetime import timedelta

import pytest
from sqlmodel import delete

from tests.support.dispatch_feeds import build_page_row
from tripoint.incidents.tables import Incident


@pytest.fixture(autouse=True)
async def upload_clip(driver, clock, incident_id):
    await driver.upload_clip(incident_id)
    [path] = driver.list_files()
    os.utime(path, (clock.now().timestamp(),) * 2)


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (31, 0)])
async def test_an_incident_and_its_files_are_kept_for_30_days(driver, clock, days, expected_count):
    clock.advance_time(timedelta(days=days))

    await driver.run_jobs("delete-expired-incidents")

    assert len(await driver.list_rows(Incident)) == len(driver.list_files()) == expected_count


async def test_the_files_of_a_withdrawn_incident_are_deleted_with_it(driver):
    await driver.poll_seattle(build_page_row(call_type="Aid Response"))

    assert driver.list_files() == []


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (31, 0)])
async def test_a_file_without_a_row_is_kept_for_30_days(driver, clock, days, expected_count):
    async with driver.context.begin_transaction() as session:
        await session.exec(delete(Incident))
    clock.advance_time(timedelta(days=days))

    await driver.run_jobs("delete-expired-incidents")

    assert len(driver.list_files()) == expected_count
