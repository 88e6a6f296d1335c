"""Parameters of the statements that are built once, at import: building one costs more than running it."""

from sqlalchemy import ARRAY, Date, Uuid, bindparam

ORG_ID = bindparam("org_id", type_=Uuid())
USER_ID = bindparam("user_id", type_=Uuid())
RECORD_ID = bindparam("record_id", type_=Uuid())
IDS = bindparam("ids", type_=ARRAY(Uuid()))
TODAY = bindparam("today", type_=Date())
