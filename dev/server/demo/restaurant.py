"""The demo workspace and its branches."""

from accounts.models import User
from demo.media import store_image
from workspaces.hours import DAYS_PER_WEEK, DayHours, WeeklyHours
from workspaces.models import Branch, Membership, MembershipStatus, Role, Workspace, WorkspaceStatus

THURSDAY, FRIDAY = "4", "5"
ALWAYS_OPEN: WeeklyHours = {str(day): {"open": "00:00", "close": "00:00"} for day in range(DAYS_PER_WEEK)}


def create_workspace(owner: User) -> Workspace:
    workspace = Workspace.objects.create(
        owner=owner,
        name_en="Sidra & Saffron",
        name_ar="سدرة وزعفران",
        phone="+97444123456",
        logo=store_image("logo.jpg"),
        banner=store_image("banner.jpg"),
        status=WorkspaceStatus.ACTIVE,
    )
    Membership.objects.create(workspace=workspace, user=owner, role=Role.OWNER, status=MembershipStatus.ACTIVE)
    return workspace


def create_branches(workspace: Workspace) -> list[Branch]:
    """The first branch never closes, so that the demo takes orders at any hour."""
    return [
        Branch.objects.create(
            workspace=workspace,
            code_prefix="A",
            name_en="Al Sadd",
            name_ar="السد",
            area="Al Sadd",
            address_text="Building 42, Al Sadd Street, Zone 38",
            lat=25.2847,
            lng=51.5052,
            hours=ALWAYS_OPEN,
        ),
        Branch.objects.create(
            workspace=workspace,
            code_prefix="B",
            name_en="Lusail Marina",
            name_ar="مارينا لوسيل",
            area="Lusail",
            address_text="Shop 7, Marina Promenade, Zone 69",
            lat=25.3889,
            lng=51.5275,
            hours=_build_overnight_week(opening="08:00", closing="01:00", weekend_closing="02:00"),
            prep_minutes=20,
        ),
        Branch.objects.create(
            workspace=workspace,
            code_prefix="C",
            name_en="Souq Waqif",
            name_ar="سوق واقف",
            area="Souq Waqif",
            address_text="Shop 118, Al Souq Street, Zone 1",
            lat=25.2872,
            lng=51.5333,
            hours=_build_overnight_week(opening="07:00", closing="00:30", weekend_closing="01:30"),
        ),
    ]


def _build_overnight_week(*, opening: str, closing: str, weekend_closing: str) -> WeeklyHours:
    week: WeeklyHours = {str(day): DayHours(open=opening, close=closing) for day in range(DAYS_PER_WEEK)}
    week[THURSDAY] = DayHours(open=opening, close=weekend_closing)
    week[FRIDAY] = DayHours(open=opening, close=weekend_closing, breaks=[{"start": "11:15", "end": "12:45"}])
    return week
