from typing import Literal

from sorrel.api_model import ApiModel


class Health(ApiModel):
    status: Literal["ok"]
