from datetime import datetime
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone

from accounts.models import User
from common.models import (
    NAME_MAX_LENGTH,
    PRICE_MAX_DIGITS,
    STORAGE_NAME_MAX_LENGTH,
    TEXT_MAX_LENGTH,
    NamedModel,
    UuidModel,
)
from workspaces.hours import Schedule, build_closed_week

DEFAULT_PREP_MINUTES = 15


class WorkspaceStatus(models.TextChoices):
    PENDING_REVIEW = "pending_review"
    ACTIVE = "active"
    SUSPENDED = "suspended"


class Role(models.TextChoices):
    OWNER = "owner"
    MANAGER = "manager"
    STAFF = "staff"


class MembershipStatus(models.TextChoices):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class PauseMinutes(models.IntegerChoices):
    SHORT = 15
    MEDIUM = 30
    LONG = 60


class BusyExtraMinutes(models.IntegerChoices):
    SHORT = 10
    MEDIUM = 20
    LONG = 30


class Workspace(NamedModel):
    owner = models.ForeignKey(User, models.PROTECT, related_name="owned_workspaces")
    logo = models.CharField(max_length=STORAGE_NAME_MAX_LENGTH, blank=True, default="")
    banner = models.CharField(max_length=STORAGE_NAME_MAX_LENGTH, blank=True, default="")
    phone = models.CharField(max_length=16)
    status = models.CharField(max_length=16, choices=WorkspaceStatus, default=WorkspaceStatus.PENDING_REVIEW)
    created_at = models.DateTimeField(default=timezone.now)
    # A closed workspace has no members. Its row remains for its past orders.
    closed_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            *NamedModel.Meta.constraints,
            models.CheckConstraint(name="workspace_status_is_known", condition=Q(status__in=WorkspaceStatus.values)),
            models.UniqueConstraint(name="workspace_one_open_per_owner", fields=["owner"], condition=Q(closed_at=None)),
            models.CheckConstraint(
                name="workspace_closed_is_suspended", condition=Q(closed_at=None) | Q(status="suspended")
            ),
        ]


class Branch(NamedModel):
    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="branches")
    # The "A" of the order code "A-1042".
    code_prefix = models.CharField(max_length=2)
    area = models.CharField(max_length=NAME_MAX_LENGTH, blank=True, default="")
    address_text = models.CharField(max_length=TEXT_MAX_LENGTH, blank=True, default="")
    lat = models.FloatField(null=True, blank=True)
    lng = models.FloatField(null=True, blank=True)
    # workspaces.hours.WeeklyHours
    hours = models.JSONField(default=build_closed_week)
    # A list of workspaces.hours.HoursOverride
    hours_overrides = models.JSONField(default=list, blank=True)
    prep_minutes = models.PositiveSmallIntegerField(default=DEFAULT_PREP_MINUTES)
    # Nothing resets a pause or a busy period when it ends. Read them with `is_paused_at` and `is_busy_at`.
    pickup_paused = models.BooleanField(default=False)
    # Null while `pickup_paused` lasts until the branch resumes.
    paused_until = models.DateTimeField(null=True, blank=True)
    extra_prep_minutes = models.PositiveSmallIntegerField(db_default=0, default=0)
    busy_until = models.DateTimeField(null=True, blank=True)
    # The time of the latest mail about unanswered orders.
    last_escalated_at = models.DateTimeField(null=True, blank=True)
    archived = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            *NamedModel.Meta.constraints,
            models.UniqueConstraint(name="branch_code_prefix_is_unique", fields=["workspace", "code_prefix"]),
            models.CheckConstraint(name="branch_code_prefix_is_letters", condition=Q(code_prefix__regex=r"^[A-Z]+$")),
            models.CheckConstraint(
                name="branch_pin_is_complete",
                condition=Q(lat__isnull=True, lng__isnull=True) | Q(lat__isnull=False, lng__isnull=False),
            ),
            models.CheckConstraint(
                name="branch_pin_is_in_range", condition=Q(lat__range=(-90, 90), lng__range=(-180, 180))
            ),
        ]

    @property
    def schedule(self) -> Schedule:
        return Schedule(weekly_hours=self.hours, overrides=self.hours_overrides)

    def is_paused_at(self, instant: datetime) -> bool:
        return self.pickup_paused and (self.paused_until is None or instant < self.paused_until)

    def is_busy_at(self, instant: datetime) -> bool:
        return self.busy_until is not None and instant < self.busy_until

    def get_extra_prep_minutes(self, instant: datetime) -> int:
        return self.extra_prep_minutes if self.is_busy_at(instant) else 0


class Membership(UuidModel):
    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="memberships")
    # Null until the invite is accepted.
    user = models.ForeignKey(User, models.PROTECT, null=True, blank=True, related_name="memberships")
    role = models.CharField(max_length=16, choices=Role)
    # Branches are archived, never deleted, so these ids stay valid without a foreign key.
    # Empty for the owner, and for a member whose last branch was archived.
    branch_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    status = models.CharField(max_length=16, choices=MembershipStatus)
    invite_email = models.EmailField(blank=True, default="", db_index=True)
    invited_by = models.ForeignKey(User, models.SET_NULL, null=True, blank=True, related_name="sent_invites")
    invite_sent_at = models.DateTimeField(default=timezone.now)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="membership_one_owner", fields=["workspace"], condition=Q(role="owner")),
            models.UniqueConstraint(
                name="membership_one_active_per_user", fields=["user", "workspace"], condition=Q(status="active")
            ),
            models.UniqueConstraint(
                name="membership_one_invite_per_email",
                fields=["workspace", "invite_email"],
                condition=Q(status="invited"),
            ),
            models.CheckConstraint(name="membership_role_is_known", condition=Q(role__in=Role.values)),
            models.CheckConstraint(name="membership_status_is_known", condition=Q(status__in=MembershipStatus.values)),
            models.CheckConstraint(
                name="membership_owner_is_active_and_unassigned",
                condition=~Q(role="owner") | Q(status="active", branch_ids=[]),
            ),
            models.CheckConstraint(name="membership_invite_has_branch", condition=~Q(status="invited", branch_ids=[])),
            models.CheckConstraint(
                name="membership_active_has_user", condition=~Q(status="active") | Q(user__isnull=False)
            ),
            models.CheckConstraint(name="membership_invite_has_email", condition=~Q(status="invited", invite_email="")),
            models.CheckConstraint(
                name="membership_invite_email_is_lowercase", condition=Q(invite_email=Lower("invite_email"))
            ),
        ]

    def can_access_branch(self, branch_id: UUID) -> bool:
        """`branch_id` must belong to this membership's workspace."""
        return self.role == Role.OWNER or branch_id in self.branch_ids


class ActivityKind(models.TextChoices):
    PRICE_CHANGED = "price_changed"
    MADE_AVAILABLE = "made_available"
    MADE_UNAVAILABLE = "made_unavailable"
    HOURS_CHANGED = "hours_changed"
    HOURS_OVERRIDES_CHANGED = "hours_overrides_changed"
    PAUSED = "paused"
    RESUMED = "resumed"
    BUSY_STARTED = "busy_started"
    BUSY_ENDED = "busy_ended"
    INVITE_SENT = "invite_sent"
    INVITE_REVOKED = "invite_revoked"
    INVITE_DECLINED = "invite_declined"
    MEMBER_JOINED = "member_joined"
    MEMBER_LEFT = "member_left"
    MEMBER_REMOVED = "member_removed"
    MEMBER_ASSIGNED = "member_assigned"
    MEMBER_UNASSIGNED = "member_unassigned"
    ROLE_CHANGED = "role_changed"
    OWNERSHIP_TRANSFERRED = "ownership_transferred"


# These entries have no branch, and every manager sees them.
IS_WORKSPACE_WIDE = Q(kind__in=["price_changed", "ownership_transferred"])


class ActivityEntry(UuidModel):
    """One change by one user. People are references, not snapshots, so that anonymizing a user covers the entries."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="activity_entries", db_index=False)
    kind = models.CharField(max_length=32, choices=ActivityKind)
    actor = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    member = models.ForeignKey(User, models.PROTECT, null=True, blank=True, related_name="+", db_index=False)
    # Erased when the account with this address is deleted.
    invite_email = models.EmailField(blank=True, default="")
    role = models.CharField(max_length=16, choices=Role, blank=True, default="")
    # Each is a workspaces.activity.NameSnapshot.
    product = models.JSONField(null=True, blank=True)
    option = models.JSONField(null=True, blank=True)
    old_price_qar = models.DecimalField(max_digits=PRICE_MAX_DIGITS, decimal_places=2, null=True, blank=True)
    new_price_qar = models.DecimalField(max_digits=PRICE_MAX_DIGITS, decimal_places=2, null=True, blank=True)
    until = models.DateTimeField(null=True, blank=True)
    extra_prep_minutes = models.PositiveSmallIntegerField(null=True, blank=True)
    weekdays = ArrayField(models.PositiveSmallIntegerField(), default=list, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(name="activity_by_workspace", fields=["workspace", "created_at", "id"]),
            models.Index(
                name="activity_workspace_wide", fields=["workspace", "created_at", "id"], condition=IS_WORKSPACE_WIDE
            ),
            models.Index(name="activity_by_invite_email", fields=["invite_email"], condition=~Q(invite_email="")),
        ]


class ActivityBranch(models.Model):
    """A branch that an entry concerns, with its name at that time."""

    entry = models.ForeignKey(ActivityEntry, models.CASCADE, related_name="branches")
    branch = models.ForeignKey(Branch, models.CASCADE, related_name="+", db_index=False)
    name_en = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    name_ar = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    # Copied from the entry, so that a branch's newest entries are one index range.
    created_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(name="activity_by_branch", fields=["branch", "created_at", "entry"])]
