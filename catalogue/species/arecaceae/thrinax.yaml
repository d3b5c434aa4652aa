species:
  - id: 63
    latin: Thrinax radiata
    name: Florida thatch palm
    other_names: [Green thatch palm, Jamaica thatch]
    synonyms: [Thrinax floridana]
    states: FL
    frequency: occasional
    plant: {habit: tree, form: palm, height_ft: [10, 35], spread: 0.38, bare_trunk: 0.68, stems: 1}
    leaf: {type: fan, arrangement: [alternate, whorled], persistence: evergreen, length_in: [30, 48], stalk: 1, sinus: 0.5, color: yellow-green, underside: green, details: [glossy, drooping]}
    flower: {color: [white], type: star, size_in: 0.15, cluster: panicle}
    fruit: {type: berry, color: [white], size_in: 0.3, ratio: 1, cluster: panicle, posture: hanging}
    bark: {type: ringed, color: gray}
    account:
      look_for: A pole-thin seaside palm with round, limp-tipped fans that are green on both sides, and sprays of white fruit.
      description: A Caribbean shore palm that grows wild in the Keys and at the southern tip of the mainland. It takes salt spray and gales but little frost. Its modest size has made it a favorite for South Florida streets and courtyards.
      size: Most are 10 to 20 ft tall, a few 35 ft, on a trunk just 3 to 5 in thick.
      leaves: Shiny fans 2½ to 4 ft across, divided about halfway, with yellowish ribs and a pointed yellow tab at the center.
      flowers: Minute and white, on ivory-branched stalks 3 ft or more long, at any season but most freely in spring.
      fruit: Pea-sized, round and white, each on a distinct little stalk.
      bark: Gray with close, shallow rings, shaggy with fibers just under the crown.
      twigs: In place of twigs it has spineless leafstalks, forked where they clasp the trunk.
      habitat: Coastal hammocks, beach ridges and thickets behind the mangroves, on limestone or shell sand.
    similar:
      Leucothrinax morrisii: Fans are bluish above and whitish beneath.
      Coccothrinax argentata: Deeply cut fans are silver beneath, and the fruit is purple-black.
