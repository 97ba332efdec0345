/** Opens the plan's tab from any screen. `params` are `{tripId, day}`. */
export const showPlan = (navigation, params) => navigation.navigate('Tabs', { screen: 'Plan', params }, { pop: true });
