"""Has the text generator rewrite the reports whose facts changed."""

from sqlmodel import col, select, update

from tripoint.context import Context
from tripoint.generation.citations import remove_citations
from tripoint.generation.composition import compose_text
from tripoint.generation.generator import GenerationRequest
from tripoint.generation.origin import TextOrigin
from tripoint.incidents.tables import Incident, IncidentReport
from tripoint.incidents.topics import publish_incident_changes

BATCH_SIZE = 50
INSTRUCTIONS = (
    "You write the situation report on an emergency incident for members of the public."
    " Be calm and factual. Give no advice, name no person and do not guess at causes or injuries."
)
FIELD_DESCRIPTIONS = {
    "report": "At most five short sentences: what happened, the response, and the current state."
}


async def generate_pending_reports(context: Context) -> None:
    if context.services.text_generator is None:
        return
    statement = (
        select(IncidentReport)
        .join(Incident)
        .where(IncidentReport.is_pending)
        .order_by(col(Incident.confirmed_at).desc())
        .limit(BATCH_SIZE)
    )
    async with context.begin_transaction() as session:
        reports = list(await session.exec(statement))
    for report in reports:
        await generate_report(context, report)


async def generate_report(context: Context, report: IncidentReport) -> None:
    request = GenerationRequest("situation_report", INSTRUCTIONS, FIELD_DESCRIPTIONS, report.facts)
    composed = await compose_text(context.services.text_generator, request, {"report": report.text})
    # If the facts changed during generation, no row matches and the report stays pending.
    statement = (
        update(IncidentReport)
        .where(
            col(IncidentReport.incident_id) == report.incident_id,
            col(IncidentReport.facts) == report.facts,
        )
        .values(is_pending=False)
    )
    async with context.begin_transaction() as session:
        if composed.origin is TextOrigin.MODEL:
            statement = statement.values(
                text=remove_citations(composed.fields["report"]),
                origin=composed.origin,
                written_at=context.services.clock.now(),
            )
            await publish_incident_changes(session, [report.incident_id])
        await session.exec(statement)
