from enum import StrEnum

from pydantic import StrictBool

from ginnel.core.schemas import ApiModel


class Weekday(StrEnum):
    MONDAY = "Mon"
    TUESDAY = "Tue"
    WEDNESDAY = "Wed"
    THURSDAY = "Thu"
    FRIDAY = "Fri"
    SATURDAY = "Sat"
    SUNDAY = "Sun"


class ReportableFeature(StrEnum):
    BEER_GARDEN = "beerGarden"
    DOG_FRIENDLY = "dogFriendly"


class QuizReportRequest(ApiModel):
    day: Weekday


class FeatureReportRequest(ApiModel):
    feature: ReportableFeature
    is_present: StrictBool
