/**
 * The words of point names. Each key is a meaning, written as one or more tags; each value lists
 * its spellings. A hyphen joins a phrase, which also matches as one word ("set-point", "setpoint").
 * A spelling under several keys is ambiguous: the other words, the units and the object type decide.
 * Words that run together ("EFFCLGSP") are split into these spellings, so they need no entry.
 */
export const VOCABULARY = {
    // Equipment. With an identifier ("AHU-2"), these name a unit.
    airHandler: `ahu ah air-handler air-handling-unit air-handling rtu roof-top roof-top-unit mau mua
        doas oau erv hrv acu hvu`,
    vavBox: 'vav vavs box vvt vma fpb fpvav fptu fpu cav tu atu terminal terminal-unit vvr vav-rh',
    fanCoil: 'fcu fc fan-coil fan-coil-unit hp wshp gshp ashp heat-pump uv unit-ventilator bcu',
    unit: 'unit ac crac hvac equip equipment uh cuh',
    building: 'building bldg bld',
    plant: 'plant boiler-room chiller-room',
    loop: 'loop',
    system: 'system sys header hdr common main',
    boiler: 'boiler boilers blr boil burner b',
    chiller: 'chiller chillers chlr chil chl chr ch',

    // Locations and media
    supply: 'supply sup supp sply spl su s',
    'supply discharge': 'discharge disch dischg dschg dsch disc dis dch',
    'supply air': 'sa',
    'supply discharge air': 'da',
    return: 'return ret rtn retn rtrn r extract recirc recirculation',
    'return air': 'ra',
    mixed: 'mixed mix mixing mixg mxd',
    'mixed air': 'ma',
    outside: 'outside outdoor outdoors ambient amb fresh intake od outd outsd',
    'outside air': 'oa osa oda out-air',
    exhaust: 'exhaust exh ex relief rlf',
    'exhaust air': 'ea',
    zone: 'zone zn zon z space spc spce room rm indoor thermostat t-stat',
    duct: 'duct dct',
    leaving: 'leaving lvg lvng leave leav lv outlet out',
    entering: 'entering ent entg enter inlet in',
    primary: 'primary pri prim',
    secondary: 'secondary sec',
    air: 'air',
    water: 'water wtr wat fluid liquid liq h-2-o',
    hot: 'hot',
    'hot water': 'hw hhw lthw lphw mthw mtw htw heating-circuit',
    chilled: 'chilled chill evaporator evap',
    'chilled water': 'chw chwtr',
    condenser: 'condenser cond cnd',
    'condenser water': 'cw cdw cndw',

    // Quantities
    temp: 'temperature temp temps tmp tem tp t ts te dry-bulb temp-f temperature-f temp-c temperature-c t-c',
    pressure: 'pressure press pres prs pr p psi',
    static: 'stat stc st',
    'static pressure': 'static sp',
    differential: 'differential diff dif delta',
    'differential pressure': 'dp pd pressure-drop',
    flow: 'flow flw flo fl f volume vol flow-rate',
    'air flow': 'cfm af afl',
    'water flow': 'gpm',
    humidity: 'humidity humid humd hum hmd rh h hs relative-humidity rel-humidity rel-hum',
    co2: 'co-2 carbon-dioxide',
    speed: 'speed spd frequency freq hz rpm',
    position: 'position pos posn psn opening %-open percent-open',
    load: 'load loading',
    'chiller load': 'rla fla',
    capacity: 'capacity cap',
    'chiller capacity': 'running-capacity',
    firing: 'firing firing-rate fire-rate modulation-rate mod-rate',

    // Components
    fan: 'fan fn blower bw',
    'fan drive': 'ecm',
    drive: 'vfd vsd drive inverter ecm ec',
    damper: 'damper dampers damp dmpr dmp dpr dmper dampr air-valve',
    valve: 'valve vlv valv vl',
    coil: 'coil',
    filter: 'filter filters filt fltr flt fil',
    preFilter: 'pre',
    finalFilter: 'final',
    'preFilter filter': 'pfilt pflt panel-filter',
    'finalFilter filter': 'ffilt fflt bag-filter',
    dirty: 'dirty clogged change chng chg',
    pump: 'pump pumps pmp pu p circulator circ ch-pump',
    compressor: 'compressor comp compr cmp cmpr dx',
    stage: 'stage stg',
    reversing: 'reversing rev reverse',
    blending: 'blending blend three-way 3-way three-port 3-port',
    economizer: 'economizer economiser econ econo',

    // Functions
    setpoint:
        'set-point set-p set-pt stpt stpnt setpnt spt sp stp setp set spnt spv target desired',
    command: 'command commanded cmd comd cmnd c',
    'command twoState': 'ss s-s start start-stop stop-start auto-stop strt on-off relay rly',
    enable: 'enable enabled enab enbl ena en',
    output: 'output out o signal sig sgnl modulation mod reference ref',
    status: 'status sts sta stat st stts s proof prf prove proven proving running run-status cs current-switch',
    run: 'run',
    'run twoState': 'on',
    feedback: 'feed-back fb fbk fdbk fdbck',
    control: 'control ctl ctr ctrl cntrl controlling',
    state: 'state',
    mode: 'mode',
    operating: 'operating operation operational oper op',
    cooling: 'cooling cool clg cl c',
    heating: 'heating heat htg hgt ht h gas-heat gas-heating electric-heat elec-heat scr',
    heatCool: 'heat-cool cool-heat heating-cooling cooling-heating htg-clg clg-htg ht-cl hc',
    reheat: 're-heat reheating rht rhtg rehtg rh',
    preheat: 'pre-heat preheating pht phtg prht ph pre-htg pre-ht',
    occupancy:
        'occupancy occupied occupation occ occup occy ocp occ-unocc occ-un-occ occupied-unoccupied day-ngt',
    day: 'day comfort cmf',
    schedule: 'schedule sched sch scheduled',
    effective: 'effective eff effect active actual act working calculated calc',
    'effective current': 'current',
    local: 'local wired internal intern',
    dial: 'dial slider',
    network: 'network net bas bms nvi communicated remote rem global',
    sensor: 'sensor sens sen snsr sns input in reading measured meter',
    switch: 'switch sw',

    // Acronyms
    'supply air temp': 'sat',
    'supply discharge air temp': 'dat',
    'return air temp': 'rat',
    'return temp': 'rt',
    'mixed air temp': 'mat',
    'outside air temp': 'oat osat odt out-temp oa-db outside-air-db outdoor-air-db',
    'leaving temp': 'out-temp',
    'leaving air temp': 'lat off-coil-temp',
    'zone temp': 'zt znt zat rmt rt',
    'zone temp setpoint': 'common-sp common-stpt',
    'temp setpoint': 'tsp',
    'pressure setpoint': 'pr-st',
    'cooling setpoint': 'csp',
    'heating setpoint': 'hsp',
    'zone humidity': 'znh rmh sprh in-rh',
    'zone co2': 'zco-2 zn-q',
    'return air humidity': 'rah',
    'duct static pressure': 'dsp',
    'supply static pressure': 'ssp sdsp sdp dap sap',
    'supply fan': 'sf saf sfn sfan',
    'supply air flow': 'saf daf',
    'supply fan status': 'sfs',
    'supply fan command': 'sfc',
    'return fan': 'rf raf rfn rfan',
    'return fan status': 'rfs',
    'exhaust fan': 'ef eaf',
    'outside air damper': 'oad',
    'return air damper': 'rad',
    'exhaust air damper': 'ead',
    'economizer position': 'eco-pos',
    'mixed air damper': 'mad oa-ra-damper',
    'cooling coil': 'cc',
    'heating coil': 'hc',
    'reheat coil': 'rhc',
    'preheat coil': 'phc',
    'cooling valve': 'ccv chwv chv cwv chw-v cw-valve cw-vlv clg-v',
    'heating valve': 'hcv hw-v hhw-v htg-v',
    'cooling output': 'cool-primary',
    'heating output': 'heat-primary',
    'reheat valve': 'rh-v',
    'preheat valve': 'phv',
    'reversing valve': 'rv o-b',
    'cooling stage': 'y-1',
    'filter status': 'flts',
    'effective setpoint': 'control-point ctrl-pnt',
    'hot water supply': 'hws hhws mtws',
    'hot water return': 'hwr hhwr mtwr',
    'hot water supply temp': 'hw-st hhwst',
    'hot water return temp': 'hwrt hhwrt',
    'hot water pump': 'hwp hhwp',
    'primary hot water': 'phw',
    'secondary hot water': 'shw',
    'primary hot water pump': 'phwp',
    'secondary hot water pump': 'shwp',
    'primary hot water supply': 'phws',
    'primary hot water return': 'phwr',
    'secondary hot water supply': 'shws',
    'secondary hot water return': 'shwr',
    'chilled water supply': 'chws',
    'chilled water return': 'chwr',
    'chilled water supply temp': 'chw-st',
    'chilled water return temp': 'chwrt',
    'leaving chilled water temp': 'lchwt lchw cool-lwt',
    'entering chilled water temp': 'echwt echw cool-ewt',
    'chilled water pump': 'chwp chp',
    'primary chilled water': 'pchw',
    'secondary chilled water': 'schw',
    'primary chilled water pump': 'pchwp',
    'secondary chilled water pump': 'schwp',
    'primary chilled water supply': 'pchws',
    'primary chilled water return': 'pchwr',
    'secondary chilled water supply': 'schws',
    'secondary chilled water return': 'schwr',
    'condenser water supply': 'cws cdws',
    'condenser water return': 'cwr cdwr',
    'condenser water supply temp': 'cwst cdwst',
    'condenser water return temp': 'cwrt cdwrt',
    'entering condenser water temp': 'ecwt ecdw',
    'leaving condenser water temp': 'lcwt lcdw',
    'condenser water pump': 'cwp cdwp',
    'water temp': 'w-temp w-tmp',
    'supply water temp': 'swt flow-temp flow-temperature t-fl',
    'return water temp': 'rwt',
    'leaving water temp': 'lwt water-output-temperature',
    'entering water temp': 'ewt water-input-temperature',

    // A terminal or object label, dropped with its number ("UI3").
    channel: `ai ao av bi bo bv di do ui uo mv msv msi mso analog-input analog-output analog-value
        binary-input binary-output binary-value digital-input digital-output
        avi avo bvi bvo msvi msvo asvi bai bao bav bavi bavo bbi bbo bbv bbvi bbvo bmsv bmsvi bmsvo`,

    // Dropped before a number ("Boiler No 2").
    numberSign: 'no nr num number',

    // Words that add nothing to a meaning.
    filler: `i-o value val present-value pv point points inputs outputs setpoints sensors variables the of
        for percent percentage perc pct % deg-f deg-c in-wc iwc kpa ppm level lvl concentration nvo nci cp gui analog analogue
        modulating md motor actuator disp`,

    // The tags below are in no role's pattern, so each of these words leaves a point unassigned.
    difference: `dead-band db dband dbnd dead-zone neutral-zone off-set offst ofst ofs hysteresis hyst hys
        adjust adjustment adj bias shift shft band prop-band pb throttling rise drop error err
        deviation dev calibration calibrate calib cal correction corr trim approach super-heat
        sub-cool sub-cooling dt delta-t tolerance swing increment warm-cool warmer-cooler`,
    setting: `limit lim lmt high hi low lo hl ll maximum max mx minimum min reset rst lock-out lock
        cut-out default design initial unoccupied un-occ unoc stand-by stby night ngt set-back
        set-up economy eco warm-up cool-down override ovrd ovr ovrde manual man hand hoa force test
        sim simulated config cfg select selection sel type ratio factor coef coeff area size range span
        delay dly timer time ramp threshold change-over switch-over emergency purge`,
    alarm: `alarm alarms alm alrm alert fault flt fail failure trip warning warn smoke smk fire freeze
        frz frost safety shut-down`,
    tuning: `pid loop-out gain kp ki kd integral proportional derivative demand dmd request req call
        needed available avail permit`,
    statistic: `run-time hours hrs hour starts count cycles total tot average avg peak previous prev last
        trend log history raw energy power kw kwh btu tons amps volts voltage`,
    other: `dew-point dewpt wet-bulb wb enthalpy enth velocity vel vp wheel recovery by-pass byp isolation
        iso humidifier dehumidification dehum domestic dhw tower ct hx exchanger steam gas flue stack
        suction refrigerant saturated oil tank lead lag aux auxiliary co light lights
        door window radiant radiation perimeter motion pir occupancy-sensor occ-sensor occ-s
        motor-cool motor-cooling link lnk linkage air-source hood eav evav gex ea-vav ex-vav
        exh-vav exhaust-vav vav-ex building-static bldg-static building-pressure bldg-press`,
    travel: 'open close closed off stop',
};

/** Meanings that a word has only when it is the whole name. Carrier's "SPT" is a sensor. */
export const WHOLE_NAME_MEANINGS = { spt: 'zone temp' };

/** A name or description with one of these tags is about something other than a role's own point. */
export const EXCLUDING_TAGS = ['difference', 'setting', 'alarm', 'tuning', 'statistic', 'other'];

/** Ordinary words that would otherwise be split into abbreviations ("east") or read as one ("extra"). */
export const INDIVISIBLE_WORDS =
    'east extra second different therm stair cost lost loss match latch watch mast prof';

/** Spellings that are too common inside ordinary words to be split out of one. */
export const STANDALONE_WORDS =
    'bw md tc te ts tp sta eav ec lv cp no nr on in of for the do di bi ai ui ki ll pu io ob';
