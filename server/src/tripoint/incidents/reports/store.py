"""Keeps each stored report in step with its incident's facts."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.generation.origin import TextOrigin
from tripoint.incidents.reports.facts import build_dispatch_facts, build_radio_facts
from tripoint.incidents.tables import (
    DispatchClip,
    Incident,
    IncidentEvent,
    IncidentEventKind,
    IncidentReport,
)


async def refresh_reports(
    session: AsyncSession, incidents: Sequence[Incident], now: datetime
) -> None:
    """Replace each report whose facts changed with compiled text, and queue it for the generator.

    A slow generator therefore never leaves a report that contradicts its incident.
    """
    incident_ids = [incident.id for incident in incidents]
    statement = select(IncidentReport).where(col(IncidentReport.incident_id).in_(incident_ids))
    stored_reports = {
        (report.incident_id, report.includes_radio): report
        for report in await session.exec(statement.with_for_update())
    }
    for report in await compile_all_reports(session, incidents, now):
        stored_report = stored_reports.pop((report.incident_id, report.includes_radio), None)
        if stored_report is None:
            session.add(report)
        elif stored_report.facts != report.facts:
            stored_report.sqlmodel_update(report)
    for obsolete_report in stored_reports.values():
        await session.delete(obsolete_report)


async def compile_all_reports(
    session: AsyncSession, incidents: Sequence[Incident], now: datetime
) -> list[IncidentReport]:
    incidents_by_id = {incident.id: incident for incident in incidents}
    clips = defaultdict(list)
    for clip in await session.exec(
        select(DispatchClip)
        .where(col(DispatchClip.incident_id).in_(incidents_by_id))
        .order_by(col(DispatchClip.recorded_at), col(DispatchClip.id))
    ):
        clips[clip.incident_id].append(clip)
    dispatches = await session.exec(
        select(IncidentEvent).where(
            col(IncidentEvent.incident_id).in_(incidents_by_id),
            IncidentEvent.kind == IncidentEventKind.DISPATCHED,
        )
    )
    reports = []
    for dispatch in dispatches:
        incident = incidents_by_id[dispatch.incident_id]
        reports += compile_reports(incident, dispatch, clips[incident.id], now)
    return reports


def compile_reports(
    incident: Incident, dispatch: IncidentEvent, clips: Sequence[DispatchClip], now: datetime
) -> list[IncidentReport]:
    """Return the free report and, if there are transcripts, the Premium one."""
    dispatch_facts = build_dispatch_facts(incident, dispatch)

    def compile_report(radio_facts: list[str]) -> IncidentReport:
        return IncidentReport(
            incident_id=incident.id,
            includes_radio=bool(radio_facts),
            facts=dispatch_facts + radio_facts,
            text=" ".join(dispatch_facts),
            origin=TextOrigin.COMPILED,
            written_at=now,
            is_pending=True,
        )

    reports = [compile_report([])]
    if radio_facts := build_radio_facts(incident, clips):
        reports.append(compile_report(radio_facts))
    return reports
