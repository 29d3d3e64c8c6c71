from datetime import timedelta

# Pending invites count as members, so an invite can always be accepted.
MAX_MEMBER_COUNT = 500
MAX_PENDING_INVITE_COUNT = 100
INVITE_RESEND_COOLDOWN = timedelta(seconds=60)
