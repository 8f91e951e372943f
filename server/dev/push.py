class RecordingPushSender:
    pass


class FixturePushSender:
    def __init__(self, fixture_url: str) -> None:
        self._fixture_url = fixture_url
