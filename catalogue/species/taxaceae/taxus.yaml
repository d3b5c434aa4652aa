shared:
  leaf: {type: [two-ranked, flat], arrangement: alternate, persistence: evergreen, tip: acute, color: dark, underside: green}
  fruit: {type: berry, color: [red], size_in: 0.4, ratio: 1, seed_color: brown, details: cupped}
  bark: {type: scaly, color: red-brown, twig: green, relief: fine}
species:
  - id: 975
    latin: Taxus brevifolia
    name: Pacific yew
    other_names: [Western yew]
    states: CA ID MT NV OR WA
    frequency: occasional
    caution:
      poison: The seeds, needles and bark are poisonous to people and livestock.
    plant: {habit: [tree, shrub], form: irregular, height_ft: [10, 50], spread: 0.75, density: sparse, details: [crooked, drooping]}
    leaf: {arrangement: [alternate, opposite], length_in: [0.4, 1.1], ratio: 9}
    bark: {type: peeling, inner: purple, details: fluted}
    account:
      look_for: A dark, straggly understory tree with flaking purple and rose bark, and pointed needles that are green beneath.
      description: This slow-growing conifer lives for centuries in the deep shade of old forests, usually lopsided and draped with moss. Its hard, springy wood was the choice for bows and paddles. In the northern Rockies it is often a sprawling shrub, heavily browsed by moose. Old trunks are often hollow, and broken ones can sprout again from the stump.
      size: Usually 15 to 35 ft tall, rarely 50 ft, with a fluted trunk 1 to 2 ft thick.
      leaves: Flat needles about ½ to 1 in long in two rows, each with a fine, soft point and a short stalk that runs down along the twig. They are dark or yellowish green above and paler below, without the white bands of hemlock or fir.
      flowers: Male trees have round, pale yellow pollen cones ⅛ in wide under the twigs from April to June.
      fruit: Instead of a cone, one hard seed sits in an open scarlet cup under ½ in wide, in late summer and fall.
      bark: Very thin, shedding papery red-brown scales that uncover a reddish purple layer.
      twigs: Slender, hairless and drooping, with small green buds, staying green into their second year.
      habitat: Shaded ravines, stream banks and moist conifer forest, from sea level to about 7,000 ft.
    similar:
      Tsuga heterophylla: Needles are blunt, with two white bands beneath, and it bears small cones.
      Torreya californica: Needles are over 1 in long, rigid and painfully sharp.
      Sequoia sempervirens: Needles are white-banded below, and the bark is thick and fibrous.
  - id: 976
    latin: Taxus canadensis
    name: Canada yew
    other_names: [American yew, Ground hemlock]
    states: CT IA IL IN KY MA MD ME MI MN NC NH NJ NY OH PA RI TN VA VT WI WV
    frequency: occasional
    caution:
      poison: The needles, twigs and seeds contain a heart poison that can be fatal if swallowed.
    plant: {habit: shrub, form: mound, height_ft: [1, 6], spread: 2.4}
    leaf: {arrangement: [alternate, opposite], length_in: [0.4, 1], ratio: 9}
    fruit: {size_in: 0.35}
    account:
      look_for: A sprawling evergreen of deep shade, with flat, pointed needles that are plain pale green underneath.
      description: The stems of this shrub lie on the ground, root, and turn up at the ends, making loose patches that resemble a crowd of hemlock seedlings. Deer are so fond of it that across much of its range it survives mainly on cliffs and islands.
      size: Mostly 1 to 3 ft tall, occasionally 6 ft, and several times as wide.
      leaves: Dark green needles about ½ to 1 in long, twisted into two rows, with little stalks that run down the twig. They may redden in winter.
      flowers: Tiny, globe-shaped, cream-colored pollen cones open in April and May, usually on plants that also bear seeds.
      fruit: A translucent red cup about ⅓ in wide, open at the end around one dark seed, from July to September.
      bark: Reddish brown, thin and slightly scaly.
      twigs: Flexible, hairless and green when young.
      habitat: Cool, damp forests, gorges, swamp edges and north-facing ledges.
    similar:
      Tsuga canadensis: Seedlings have shorter, blunt needles with two white lines beneath.
      Abies balsamea: Saplings are upright, with fragrant, round-tipped needles striped white below.
  - id: 977
    latin: Taxus floridana
    name: Florida yew
    synonyms: [Taxus globosa var. floridana]
    states: FL
    frequency: scarce
    rare: true
    caution:
      poison: Its seeds and foliage are dangerously poisonous.
    plant: {habit: [tree, shrub], form: spreading, height_ft: [8, 25], spread: 1, density: sparse}
    leaf: {arrangement: [alternate, opposite], length_in: [0.5, 1.1], ratio: 12}
    bark: {color: brown, inner: purple}
    account:
      look_for: A small, bushy ravine tree with flat, dark needles that are soft and do not prick.
      description: One of the rarest trees in North America grows along roughly 15 miles of bluffs on the east side of the Apalachicola River. It shares these slopes with Florida torreya. Few seedlings survive, and deer damage many stems by rubbing their antlers on them.
      size: Generally 8 to 20 ft tall, seldom 25 ft, with a short, often leaning trunk.
      leaves: Narrow, slightly curved needles up to about 1 in long, spreading in two rows, light green below and nearly scentless.
      flowers: Small yellowish pollen cones line the shoots of male trees in early spring.
      fruit: Female trees bear a few single seeds, each in a fleshy red cup under ½ in wide, in October.
      bark: Purplish brown and smooth, separating into thin, irregular plates.
      twigs: Thin, yellow-green and irregularly placed on level branches.
      habitat: Shady, moist slopes of steep ravines, beneath beech and magnolia.
    similar:
      Torreya taxifolia: Needles are stiff, spine-tipped and strong-smelling, on paired twigs.
