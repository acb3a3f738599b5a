"""The metadata of every table, for Alembic."""

from sqlmodel import SQLModel

import pafta.auth.models
import pafta.buyer_requests.models
import pafta.follows.models
import pafta.listings.models
import pafta.plans.models
import pafta.push.models
import pafta.rate_limits.models
import pafta.wallet.models  # noqa: F401

metadata = SQLModel.metadata
