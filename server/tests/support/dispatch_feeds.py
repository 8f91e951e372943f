"""Builds documents in the formats of the dispatch feeds. Times precede the `clock` fixture's."""

import json


def encode_rows(*rows):
    return json.dumps(rows).encode()


def build_seattle_call(**overrides):
    return {
        "incident_number": "F1",
        "type": "Fire in Building",
        "address": "1246 Harbor Ave Sw",
        "datetime": "2027-01-08T03:50:00.000",
        "latitude": "47.591234",
        "longitude": "-122.383123",
    } | overrides


def build_page_row(
    units="E10 L1",
    *,
    status="active",
    call_id="F1",
    call_type="Fire in Building",
    time="1/8/2027 3:50:00 AM",
):
    values = [time, call_id, "1", units, "1246 Harbor Ave Sw", call_type]
    cells = "".join(f'<td class="{status}">{value}</td>' for value in values)
    return f"<tr id=row_1>{cells}</tr>"


def build_units_page(*rows):
    header = "<tr><td>Date/Time</td><td>Incident #</td></tr>"
    return f"<html><body><table>{header}{''.join(rows)}</table></body></html>".encode()


def build_austin_call(**overrides):
    return {
        "traffic_report_id": "A1",
        "issue_reported": "BOX -Structure Fire",
        "address": "4812 Manor Rd",
        "published_date": "2027-01-08T11:50:00.000Z",
        "latitude": "30.296123",
        "longitude": "-97.695432",
        "traffic_report_status": "ACTIVE",
        "traffic_report_status_date_time": "2027-01-08T11:58:00.000Z",
    } | overrides


def build_austin_camera(image_url, **overrides):
    return {
        "location_name": " MANOR RD / ROGGE LN",
        "screenshot_address": image_url,
        "location": {"type": "Point", "coordinates": [-97.695, 30.297]},
    } | overrides


def build_caltrans_document(*, in_service="true", image_name="camera.jpg"):
    camera = {
        "inService": in_service,
        "location": {"locationName": "I-5 : (12) Oak St", "latitude": "34", "longitude": "-118"},
        "imageData": {"static": {"currentImageURL": f"http://127.0.0.1/{image_name}"}},
    }
    return json.dumps({"data": [{"cctv": camera}]}).encode()


def build_chp_log(log_id="C1", *, unit_entries=(), detail="", **overrides):
    fields = {
        "LogTime": "Jan  8 2027  3:50AM",
        "LogType": "1182-Trfc Collision-No Inj",
        "Location": "I880 N / Oak St Ofr",
        "Area": "Oakland",
        "LATLON": "37793100:122266400",
    } | overrides
    elements = "".join(f'<{tag}>"{value}"</{tag}>' for tag, value in fields.items())
    units = "".join(
        f'<units><UnitTime>"Jan  8 2027  {time}"</UnitTime><UnitDetail>"{status}"</UnitDetail>'
        "</units>"
        for time, status in unit_entries
    )
    details = f'<details><IncidentDetail>"{detail}"</IncidentDetail></details>'
    return f'<Log ID = "{log_id}">{elements}<LogDetails>{details}{units}</LogDetails></Log>'


def build_chp_document(*logs):
    return f"<State><Center><Dispatch>{''.join(logs)}</Dispatch></Center></State>".encode()
