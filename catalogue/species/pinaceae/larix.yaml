shared:
  plant: {habit: tree, density: sparse}
  leaf: {type: tuft, arrangement: [alternate, whorled], persistence: deciduous, color: light, autumn: yellow, scent: faint}
  fruit: {type: cone, posture: erect, scales: thin}
  bark: {type: scaly}
species:
  - id: 650
    latin: Larix laricina
    name: Tamarack
    other_names: [Eastern larch, American larch, Hackmatack]
    states: CT IL IN MA MD ME MI MN NH NJ NY OH PA RI VT WI WV
    frequency: common
    plant: {form: pyramidal, height_ft: [30, 80], spread: 0.38}
    leaf: {length_in: [0.6, 1.2], color: light}
    fruit: {color: [brown, red], size_in: 0.6, ratio: 1.3}
    bark: {color: gray-brown, inner: red-brown, twig: orange, relief: fine}
    account:
      look_for: Tufts of soft, pale needles on knobby twigs, turning gold in October and then falling.
      description: This airy, straight-stemmed conifer of northern bogs is bare all winter and is often taken for dead. It cannot grow in shade and is usually the first tree to venture onto a floating mat of sphagnum. Shipbuilders once used its angled roots to brace wooden hulls. Planted European and Japanese larches have much larger cones.
      size: Usually 30 to 60 ft tall, sometimes 80 ft, with a trunk 1 to 2 ft thick.
      leaves: Slender, light blue-green needles about 1 in long, 10 to 30 together on stubby spurs, but set singly along new shoots.
      flowers: Small yellow pollen cones and rosy young seed cones appear with the needles in April and May.
      fruit: Upright, egg-shaped cones ½ to ¾ in long with only about 10 to 20 rounded scales. They stay on the twig for a year or more.
      bark: Thin and gray to reddish brown, flaking in small scales.
      twigs: Orange-brown and hairless, with shiny dark red buds.
      habitat: Bogs, fens, cold swamps and lake edges, spreading onto uplands in the far North.
    similar:
      Picea mariana: Evergreen, with short, stiff needles attached one by one.
  - id: 651
    latin: Larix lyallii
    name: Alpine larch
    other_names: [Subalpine larch, Lyall's larch]
    states: ID MT WA
    frequency: occasional
    plant: {form: irregular, height_ft: [20, 80], spread: 0.5, details: crooked}
    leaf: {length_in: [0.8, 1.4]}
    fruit: {color: [purple, brown], size_in: 1.6, ratio: 1.6, details: [bracts, hairy]}
    bark: {color: red-brown, twig: light-gray}
    account:
      look_for: A craggy timberline tree with tufted needles and new twigs coated in white wool.
      description: This larch stands erect on cold, rocky heights where evergreens are beaten into shrubs, and may live 1,000 years. For about two weeks from late September its groves turn gold, drawing crowds of hikers to the North Cascades and the Bitterroots.
      size: Mostly 20 to 50 ft tall, reaching 80 ft in sheltered basins.
      leaves: Soft, four-angled, pale green needles about 1 to 1⅓ in long, 30 to 40 on each spur, shed every fall.
      flowers: Yellowish pollen cones open in June, often above lingering snow.
      fruit: Cones 1 to 2 in long, with woolly scales and ragged, dark purple bracts that stick far out.
      bark: Thin, breaking into reddish or purplish brown flakes.
      twigs: Stout and tough, keeping their matted hair for two or three years.
      habitat: Talus, moraines and north-facing cirques, from about 6,000 to 9,500 ft.
    similar:
      Larix occidentalis: A tall, straight tree of lower slopes, with nearly hairless twigs.
  - id: 652
    latin: Larix occidentalis
    name: Western larch
    other_names: [Western tamarack, Tamarack]
    states: ID MT OR WA
    frequency: common
    plant: {form: spire, height_ft: [80, 200], spread: 0.22, bare_trunk: 0.42}
    leaf: {length_in: [0.8, 2]}
    fruit: {color: [red-brown, brown], size_in: 1.2, ratio: 1.5, details: bracts}
    bark: {type: plated, color: cinnamon, inner: dark-brown, twig: orange, relief: coarse}
    account:
      look_for: A very tall, narrow conifer with lacy, light green tufts of needles that turn bright yellow in fall.
      description: The world's largest larch stripes the mountains of the inland Northwest with gold each October. Thick bark and a high, open crown make it the most fire-resistant tree of its region, and its seedlings race ahead of others on burned ground. Old hollow trunks house pileated woodpeckers and Vaux's swifts.
      size: Commonly 80 to 150 ft tall, up to 200 ft, with a trunk 2 to 5 ft thick.
      leaves: Soft, three-angled needles about 1 to 2 in long, in clusters of 15 to 30. The tree is bare from November to April.
      flowers: Buttonlike yellow pollen cones dot the twigs in April and May.
      fruit: Reddish brown cones 1 to 1½ in long, with a slender bract tip poking out beyond each scale.
      bark: Cinnamon-colored, in large flaky plates, and as much as 6 in thick at the base.
      twigs: Brittle, orange-brown, soon hairless and studded with spurs.
      habitat: Moist mountain slopes and valleys east of the Cascade crest, from 2,000 to 7,000 ft.
    similar:
      Larix lyallii: Grows at timberline and has densely woolly twigs.
      Pinus ponderosa: Its bark is similar, but the long evergreen needles are in threes.
