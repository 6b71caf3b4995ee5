from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from parakh.auth import links, passwords, sessions
from parakh.auth.dependencies import ClientIp, CurrentUserSession
from parakh.auth.schemas import (
    DeleteAccountInput,
    LoginInput,
    PasswordInput,
    RedeemLinkInput,
    SignInLinkInput,
    TokenResponse,
    UserResponse,
)
from parakh.auth.tasks import send_sign_in_link
from parakh.brands.schemas import BrandResponse
from parakh.core.database import DatabaseSession
from parakh.core.jobs import enqueue_job
from parakh.core.rendering import render_template
from parakh.members import accounts, invitations
from parakh.members import service as members
from parakh.members.schemas import ReceivedInvitation, SessionResponse, describe_own_member

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
def log_in(body: LoginInput, client_ip: ClientIp, session: DatabaseSession) -> TokenResponse:
    user = passwords.authenticate_password(
        session, email=body.email, password=body.password, client_ip=client_ip
    )
    return TokenResponse(token=sessions.open_session(session, user=user))


@router.post("/magic", status_code=202, response_class=Response)
def request_sign_in_link(
    body: SignInLinkInput, client_ip: ClientIp, session: DatabaseSession
) -> None:
    """Email a one-time link. The answer is the same whether or not the address has an account."""
    link = links.create_link(session, email=body.email, client_ip=client_ip)
    enqueue_job(session, send_sign_in_link, link.id)


@router.get("/magic/open", include_in_schema=False)
def get_landing_page() -> HTMLResponse:
    """The token is in the URL's fragment, so neither this server nor a mail scanner spends it."""
    return HTMLResponse(render_template("auth/templates/landing_page.html"))


@router.post("/magic/redeem")
def redeem_sign_in_link(body: RedeemLinkInput, session: DatabaseSession) -> TokenResponse:
    user = links.redeem_link(session, token=body.token)
    return TokenResponse(token=sessions.open_session(session, user=user, is_opened_by_link=True))


@router.get("/session")
def get_session(user_session: CurrentUserSession, session: DatabaseSession) -> SessionResponse:
    user = user_session.user
    member = members.find_member(session, user_id=user.id)
    received = invitations.list_received_invitations(session, email=user.email)
    return SessionResponse(
        user=UserResponse.model_validate(user),
        member=describe_own_member(member, user_session) if member else None,
        brand=BrandResponse.model_validate(member.brand) if member else None,
        invitations=[ReceivedInvitation.model_validate(invitation) for invitation in received],
        is_current_password_required=passwords.is_current_password_required(user_session),
    )


@router.put("/password", status_code=204)
def set_password(
    body: PasswordInput, user_session: CurrentUserSession, session: DatabaseSession
) -> None:
    """Set the password and end the caller's other sessions."""
    passwords.set_password(
        session,
        user_session=user_session,
        new_password=body.new_password,
        current_password=body.current_password,
    )
    members.reauthorize_sockets(session, user_id=user_session.user_id)


@router.post("/logout", status_code=204)
def log_out(user_session: CurrentUserSession, session: DatabaseSession) -> None:
    sessions.end_session(session, user_session=user_session)
    members.reauthorize_sockets(session, user_id=user_session.user_id)


@router.post("/delete-account", status_code=204)
def delete_account(
    body: DeleteAccountInput, user_session: CurrentUserSession, session: DatabaseSession
) -> None:
    """Delete the caller's account and, if they are its only member, their brand."""
    accounts.delete_account(session, user=user_session.user, confirmed_brand_name=body.brand_name)
