from ginnel.pubs.schemas import PubId
from ginnel.sync.schemas import Change, SyncRequest, SyncResponse


class MarkChange(Change):
    """A pub's saves. Both flags false is a removal. Visited never leaves the device."""

    pub_id: PubId
    favourite: bool
    want_to_visit: bool

    def get_key(self) -> str:
        return self.pub_id

    def get_pub_id(self) -> str:
        return self.pub_id


class MarkSyncRequest(SyncRequest[MarkChange]):
    pass


class MarkSyncResponse(SyncResponse[MarkChange]):
    pass
