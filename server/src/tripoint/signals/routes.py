import asyncio

from fastapi import APIRouter, Request, Response

from tripoint.dependencies import ContextDependency, create_operator_router
from tripoint.errors import InvalidRequestError
from tripoint.ingestion.parsing import ParseError
from tripoint.ingestion.polling import import_records
from tripoint.live.responses import serve_cached_response
from tripoint.signals.parsing import parse_readings
from tripoint.signals.report import BASELINE_DURATION, build_report
from tripoint.signals.schemas import ReadingUploadResult, SignalReport
from tripoint.signals.sources import READING_SOURCE
from tripoint.signals.store import SIGNALS_TOPIC, load_readings

MAX_REPORTED_ERRORS = 100
CSV_REQUEST_BODY = {"required": True, "content": {"text/csv": {"schema": {"type": "string"}}}}

router = APIRouter(tags=["signals"])
operator_router = create_operator_router()


@router.get("/signals", response_model=SignalReport)
async def get_signals(request: Request, context: ContextDependency) -> Response:
    """Return the food-delivery index: its current level, 14 days of readings and usual ranges."""

    async def load_report() -> SignalReport:
        now = context.services.clock.now()
        async with context.begin_transaction() as session:
            readings = await load_readings(session, (now - BASELINE_DURATION).date())
        return build_report(readings, now)

    return await serve_cached_response(
        request, key="signals", topics=[SIGNALS_TOPIC], build=load_report
    )


@operator_router.post("/signal-readings", openapi_extra={"requestBody": CSV_REQUEST_BODY})
async def upload_readings(request: Request, context: ContextDependency) -> ReadingUploadResult:
    """Store the valid rows of a CSV file with the columns `date`, `hour_utc` and `level`."""
    body = await request.body()
    try:
        result = await asyncio.to_thread(parse_readings, body, context.services.clock.now())
    except ParseError as error:
        raise InvalidRequestError(str(error), "invalid_readings") from error
    await import_records(context, READING_SOURCE, result)
    return ReadingUploadResult(
        imported_count=len(result.records),
        refused_count=len(result.errors),
        errors=result.errors[:MAX_REPORTED_ERRORS],
    )


router.include_router(operator_router)
