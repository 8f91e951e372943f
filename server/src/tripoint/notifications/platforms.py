from tripoint.notifications.sender import PushSender
from tripoint.notifications.settings import NotificationSettings


def create_push_sender(settings: NotificationSettings) -> PushSender:
    return object()
