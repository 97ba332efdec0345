/** The console's screens, declared as a visitor's are. Their paths follow `editor/`. */
export default [];
