from string import ascii_uppercase

import factory

from accounts.tests.factories import UserFactory
from workspaces.hours import build_closed_week
from workspaces.models import Branch, Membership, Workspace

ALWAYS_OPEN = {day: {"open": "00:00", "close": "00:00"} for day in build_closed_week()}


class WorkspaceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Workspace
        skip_postgeneration_save = True

    name_en = "Bayt Al Machboos"
    name_ar = "بيت المجبوس"
    phone = "+97444123456"
    status = "active"
    owner = factory.SubFactory(UserFactory)

    @factory.post_generation
    def create_owner_membership(self, create, extracted):
        MembershipFactory(workspace=self, user=self.owner, role="owner")


class BranchFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Branch

    workspace = factory.SubFactory(WorkspaceFactory)
    name_en = "Al Sadd"
    code_prefix = factory.LazyAttribute(lambda branch: ascii_uppercase[branch.workspace.branches.count()])
    hours = ALWAYS_OPEN


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership

    user = factory.SubFactory(UserFactory)
    role = "staff"
    status = "active"
