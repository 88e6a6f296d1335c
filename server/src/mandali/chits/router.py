from fastapi import APIRouter

router = APIRouter(prefix="/orgs/{orgId}", tags=["chits"])
