from fastapi import APIRouter

from mandali.ledger import due_router, history_router, payment_router

router = APIRouter(prefix="/orgs/{orgId}", tags=["ledger"])
router.include_router(payment_router.router)
router.include_router(due_router.router)
router.include_router(history_router.router)
