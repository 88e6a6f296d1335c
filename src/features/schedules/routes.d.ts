declare namespace ReactNavigation {
  interface RootParamList {
    Schedules: undefined;
    ScheduleDetail: { scheduleId: string };
    /** With `schedule`, the form changes it. */
    ScheduleForm: { schedule?: import('../../api').ScheduleSummary } | undefined;
  }
}
