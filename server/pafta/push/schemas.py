from pydantic import Field

from pafta.i18n import Language
from pafta.schemas import ApiModel


class PushTokenUpdate(ApiModel):
    token: str = Field(pattern=r"^Expo(nent)?PushToken\[[!-~]{1,200}\]$")
    language: Language
    """Language of the alerts. Send the token again when it changes."""
