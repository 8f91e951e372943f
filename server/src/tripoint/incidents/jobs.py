from datetime import timedelta

from tripoint.incidents.media.snapshots import capture_snapshots
from tripoint.incidents.radio.processing import attach_calls, delete_expired_calls, transcribe_calls
from tripoint.incidents.reports.generation import generate_pending_reports
from tripoint.incidents.retention import delete_expired_incidents
from tripoint.job import Job

JOBS = [
    Job("generate-incident-reports", generate_pending_reports, timedelta(seconds=5)),
    Job("transcribe-radio-calls", transcribe_calls, timedelta(seconds=5)),
    Job("attach-radio-calls", attach_calls, timedelta(seconds=10)),
    Job("delete-unattached-calls", delete_expired_calls, timedelta(minutes=1)),
    Job("capture-snapshots", capture_snapshots, timedelta(seconds=20)),
    Job("delete-expired-incidents", delete_expired_incidents, timedelta(minutes=30)),
]
