"""Formula expressions that read a cell as the parser does. Arguments are expressions too."""

from leavebook.domain.work_week import DAY_CODES, WORK_WEEK_SUBSTITUTIONS
from leavebook.spreadsheet.cells import MAX_SERIAL, MIN_SERIAL

# Stands for an unreadable date. It is a valid serial, so NETWORKDAYS.INTL accepts it as a holiday.
INVALID_DATE = MIN_SERIAL - 1
INVALID_MASK = '"invalid"'


def build_map(body: str, **arrays: str) -> str:
    """Evaluate `body` for each row, with each keyword bound to that row's element of its array."""
    return f"MAP({','.join(arrays.values())},LAMBDA({','.join(arrays)},{body}))"


def build_let(body: str, **bindings: str) -> str:
    return f"LET({','.join(f'{name},{value}' for name, value in bindings.items())},{body})"


def build_normalized_text(value: str) -> str:
    """Lower-case `value` and collapse its spaces, tabs, line breaks and no-break spaces."""
    for whitespace in ("CHAR(9)", "CHAR(10)", "CHAR(13)", '"\N{NO-BREAK SPACE}"'):
        value = f'SUBSTITUTE({value},{whitespace}," ")'
    return f'IFERROR(LOWER(TRIM({value})),"#error")'


def build_employee_key(value: str) -> str:
    """Normalize an ID for SUMIF and MATCH, which read `~`, `*` and `?` as wildcards."""
    escapes = {"~": "%7e", "*": "%2a", "?": "%3f"}
    return '"id:"&' + _build_substitutions(build_normalized_text(value), escapes)


def build_date_serial(value: str) -> str:
    """Read a date cell or ISO text. Anything else gives INVALID_DATE."""
    is_exact = f'OR(ISNUMBER({value}),TEXT(serial,"yyyy-mm-dd")=isoText)'
    serial = build_let(
        f"IF(AND(serial>={MIN_SERIAL},serial<={MAX_SERIAL},{is_exact}),serial,{INVALID_DATE})",
        isoText=f"LEFT({build_normalized_text(value)},10)",
        serial=f"IF(ISNUMBER({value}),INT({value}),DATEVALUE(isoText))",
    )
    return f"IFERROR({serial},{INVALID_DATE})"


def build_weekend_mask(value: str) -> str:
    """Turn a work week into NETWORKDAYS.INTL's mask ("0000011"), or into INVALID_MASK."""
    # Dashes at both ends make a leading or trailing dash fail the "--" test.
    is_valid = (
        f'AND(dayCodes<>"",{_build_substitutions("dayCodes", dict.fromkeys(DAY_CODES + "-", ""))}'
        '="",ISERROR(FIND("--","-"&dayCodes&"-")),ISERROR(SEARCH("-?-",dayCodes)))'
    )
    is_in_range = build_let(
        "MOD(dayNumber-firstDay,7)<=MOD(lastDay-firstDay,7)",
        firstDay=f'FIND(MID(dayCodes,codeIndex-1,1),"{DAY_CODES}")',
        lastDay=f'FIND(MID(dayCodes,codeIndex+1,1),"{DAY_CODES}")',
    )
    is_same_day = f'MID(dayCodes,codeIndex,1)=MID("{DAY_CODES}",dayNumber,1)'
    matches = build_map(
        f'IF(IF(MID(dayCodes,codeIndex,1)="-",{is_in_range},{is_same_day}),1,0)',
        codeIndex="SEQUENCE(LEN(dayCodes))",
    )
    digits = build_map(f"IF(SUM({matches})>0,0,10^(7-dayNumber))", dayNumber="SEQUENCE(7)")
    return build_let(
        f'IF({is_valid},TEXT(SUM({digits}),"0000000"),{INVALID_MASK})',
        dayCodes=_build_substitutions(build_normalized_text(value), WORK_WEEK_SUBSTITUTIONS),
    )


def _build_substitutions(text: str, substitutions: dict[str, str]) -> str:
    for old_text, new_text in substitutions.items():
        text = f'SUBSTITUTE({text},"{old_text}","{new_text}")'
    return text
