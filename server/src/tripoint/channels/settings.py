from pydantic import BaseModel


class ChannelSettings(BaseModel):
    pass
