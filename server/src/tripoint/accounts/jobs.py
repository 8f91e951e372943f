from tripoint.job import Job

JOBS: list[Job] = []
