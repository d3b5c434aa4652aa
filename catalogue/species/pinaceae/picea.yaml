shared:
  plant: {habit: tree, form: spire, density: dense}
  leaf: {type: four-sided, arrangement: alternate, persistence: evergreen, tip: acute, scent: faint}
  fruit: {type: cone, posture: hanging, scales: thin}
  bark: {type: scaly, color: gray-brown}
species:
  - id: 653
    latin: Picea breweriana
    name: Brewer spruce
    other_names: [Weeping spruce, Brewer's spruce]
    states: CA OR
    frequency: scarce
    rare: true
    plant: {height_ft: [60, 150], spread: 0.36, density: medium, details: drooping}
    leaf: {type: [flat, four-sided], length_in: [0.6, 1.2], tip: round, color: dark, underside: pale, details: [drooping, banded]}
    fruit: {color: [red-brown, purple], size_in: 4, ratio: 3.3}
    bark: {inner: red-brown, twig: red-brown}
    account:
      look_for: Curtains of stringlike branchlets, several feet long, hanging from every limb.
      description: This relic of ancient forests survives only in the Klamath and Siskiyou mountains, mostly in small, remote stands. Its weeping habit sheds wet snow but takes decades to develop, so saplings look like ordinary spruces. Thin bark leaves it defenseless against fire.
      size: Usually 60 to 120 ft tall, rarely 150 ft, with a trunk 2 to 3 ft thick.
      leaves: Blunt, somewhat flattened needles about 1 in long on woody pegs, dark green on one face and white-lined on the other.
      flowers: Purplish pollen cones tip the dangling shoots in early summer.
      fruit: Narrow cones 3 to 5 in long, purple ripening red-brown, with smoothly rounded scales.
      bark: Gray to reddish, lifting in thin, elongated plates.
      twigs: Very slender, flexible and finely hairy.
      habitat: Rocky ridges, north slopes and cold hollows, from about 3,000 to 7,500 ft.
    similar:
      Picea engelmannii: Has pointed, four-sided needles and shorter cones with ragged, papery scales.
      Pseudotsuga menziesii: Branchlets may droop, but the cones have three-pointed bracts.
  - id: 654
    latin: Picea engelmannii
    name: Engelmann spruce
    other_names: [Mountain spruce]
    states: AZ CA CO ID MT NM NV OR UT WA WY
    frequency: common
    plant: {habit: [tree, shrub], height_ft: [50, 160], spread: 0.25}
    leaf: {length_in: [0.6, 1.2], color: blue-green, scent: strong}
    fruit: {color: [tan, brown, purple], size_in: 2, ratio: 2.1, scales: papery}
    bark: {color: red-brown, inner: cinnamon, twig: tan}
    account:
      look_for: A dark, narrow high-country spruce with thin, flaky reddish bark and papery cones about 2 in long.
      description: With subalpine fir, this tree makes up the highest forests of the Rocky Mountains, and it is the larger and longer-lived of the pair. At treeline it creeps in wind-flagged thickets. Spruce beetles have killed mature stands across whole ranges. Its even-grained wood is prized for guitar tops.
      size: Commonly 50 to 120 ft tall, sometimes 160 ft, with a trunk 1½ to 3 ft thick.
      leaves: Square blue-green needles about 1 in long that roll between the fingers. They are pointed but fairly flexible, lean toward the twig tip, and smell rank when crushed.
      flowers: Purplish pollen cones turn yellow as they shed in June and July.
      fruit: Light brown cones 1¼ to 2½ in long hang thickly near the top. The thin scales narrow to a ragged end.
      bark: Loose, rounded scales, purplish gray over rusty red, even on old trunks.
      twigs: Yellow-brown, minutely hairy and rough with needle pegs.
      habitat: Snowy slopes and cold stream bottoms, from about 3,000 ft in the Northwest to 12,000 ft in the southern Rockies.
    similar:
      Picea pungens: Has stiffer, sharper needles, hairless twigs and cones about 3½ in long.
      Abies lasiocarpa: Needles are flat and soft, and the bark is smooth and pale.
      Picea glauca: Cone scales are rounded and smooth-edged, and the twigs are hairless.
  - id: 655
    latin: Picea glauca
    name: White spruce
    other_names: [Cat spruce, Skunk spruce, Black Hills spruce]
    synonyms: [Picea canadensis, Picea laxa]
    states: ID ME MI MN MT NH NY SD VT WI WY
    frequency: common
    plant: {height_ft: [40, 100], spread: 0.36, bare_trunk: 0.05}
    leaf: {length_in: [0.4, 0.8], color: blue-green, scent: strong, details: combed}
    fruit: {color: [tan, brown, green], size_in: 1.8, ratio: 2.8}
    bark: {color: gray, inner: red-brown, twig: tan}
    account:
      look_for: Waxy blue-green needles on pale, hairless twigs, and slim cones that give when squeezed.
      description: A tree of the great northern forest, reaching south into the border states and the Black Hills. In the open it makes a full cone of branches down to the ground, and it fringes the headlands and old pastures of the Maine coast. Red squirrels heap its stripped cones into large middens. A heavy crop, every two to six years, brings flocks of white-winged crossbills.
      size: Usually 40 to 70 ft tall, occasionally 100 ft, with a trunk 1 to 2 ft thick.
      leaves: Stiff, four-sided needles about ½ to ¾ in long, crowded toward the upper side of the twig. Bruised foliage has an odor often likened to cat or skunk.
      flowers: Pollen cones are pale red, then yellow, in May.
      fruit: Light brown cylinders 1¼ to 2½ in long, with flexible, smooth-rimmed scales. Most drop during their first winter.
      bark: Thin and ash gray, flaking to show pinkish brown beneath.
      twigs: Cream to pale orange-brown, with blunt buds.
      habitat: Lakeshores, stream banks, rocky coasts and well-drained upland woods, with aspen, birch and fir.
    similar:
      Picea rubens: Needles are shiny yellow-green, on hairy orange-brown twigs.
      Picea mariana: Twigs are hairy, and the small, rounded cones stay on for years.
      Abies balsamea: Needles are flat and blunt, and the cones stand upright.
  - id: 656
    latin: Picea mariana
    name: Black spruce
    other_names: [Bog spruce, Swamp spruce]
    states: CT MA ME MI MN NH NJ NY PA RI VT WI
    frequency: common
    plant: {habit: [tree, shrub], height_ft: [15, 80], spread: 0.17, density: medium, details: drooping}
    leaf: {length_in: [0.25, 0.6], tip: [round, acute], color: gray-green}
    fruit: {color: [brown, purple, gray], size_in: 1, ratio: 1.4, count: 4}
    bark: {color: dark-gray, inner: brown, twig: brown, relief: fine}
    account:
      look_for: A thin, scraggly bog spruce with short drooping branches and a club-shaped top packed with old cones.
      description: This is the tree of the muskeg, where a trunk as thick as a wrist may be a century old. Lower limbs buried in moss take root and grow into a circle of smaller trees. Its cones hold seed for many years and open after fire, quickly restocking a burn. Spruce grouse live on the needles in winter. Dense tangles in the crown, called witches' brooms, are caused by a tiny dwarf mistletoe.
      size: Mostly 15 to 50 ft tall, reaching 80 ft on better ground, with a trunk seldom over 1 ft thick.
      leaves: Dull bluish gray-green, four-sided and rather blunt, only ¼ to a little over ½ in long.
      flowers: Small dark red pollen cones shed in late May and June.
      fruit: Egg-shaped cones about 1 in long on short curved stalks, purple aging to gray-brown, with brittle, rough-edged scales.
      bark: Dark grayish brown, in small, thin flakes.
      twigs: Covered with short rusty hairs, some tipped with glands.
      habitat: Sphagnum bogs, cold swamps, thin soil over bedrock and windswept mountaintops.
    similar:
      Picea rubens: A broader upland tree with yellow-green needles and larger cones that soon fall.
      Picea glauca: Has hairless twigs and longer, cylindrical cones.
  - id: 657
    latin: Picea pungens
    name: Blue spruce
    other_names: [Colorado blue spruce, Colorado spruce]
    states: AZ CO ID NM UT WY
    frequency: common
    plant: {height_ft: [50, 150], spread: 0.36, bare_trunk: 0.05, details: layered}
    leaf: {length_in: [0.7, 1.25], tip: [bristle, acute], color: blue}
    fruit: {color: [tan, brown, green, purple], size_in: 3.5, ratio: 2.6, scales: papery}
    bark: {color: gray, twig: orange, relief: coarse}
    account:
      look_for: Rigid, painfully sharp needles standing straight out all around the twig, and long straw-colored cones.
      description: Colorado's state tree is planted in yards across the country, but grows wild mainly along streams in the central and southern Rockies. Nursery trees are selected for their powder blue color. In nature most are a quieter gray-green, with level tiers of branches and many small, twiggy sprouts along the trunk. Engelmann spruce has softer needles and shorter cones.
      size: Typically 50 to 90 ft tall, at most about 150 ft, with a trunk 2 to 3 ft thick.
      leaves: Four-sided needles ¾ to 1¼ in long, each on a woody peg and lined with white on every side. Their blue is a coat of wax, brightest on new growth, that weathers away.
      flowers: Rose red to yellowish pollen cones open in May and June.
      fruit: Hanging cones 2 to 4½ in long with thin, wavy, ragged-tipped scales, massed in the upper crown. They are green or violet before they ripen in fall.
      bark: Gray and scaly, growing thick and furrowed on old trunks.
      twigs: Stout, shiny orange-brown and usually hairless. The bud scales curl back at their tips.
      habitat: Stream banks, canyon bottoms and meadow edges, from 6,000 to 10,500 ft.
    similar:
      Picea engelmannii: Has softer needles, finely hairy twigs and cones under 2½ in long.
      Abies concolor: Equally blue, but its long, flat needles are soft and blunt.
  - id: 658
    latin: Picea rubens
    name: Red spruce
    other_names: [He-balsam, Eastern spruce]
    synonyms: [Picea rubra]
    states: CT MA MD ME NC NH NJ NY PA TN VA VT WV
    frequency: common
    plant: {height_ft: [50, 130], spread: 0.35, density: medium}
    leaf: {length_in: [0.4, 0.7], color: yellow-green, details: [glossy, combed]}
    fruit: {color: [red-brown], size_in: 1.5, ratio: 1.8}
    bark: {inner: red-brown, twig: orange}
    account:
      look_for: Shiny yellow-green, prickly needles on finely hairy twigs, with glossy red-brown cones.
      description: The spruce of the Appalachians grows at sea level in Maine and only on high summits in the South. Its long branches turn up at the ends like the eaves of a pagoda. It can wait decades in shade and live 400 years. Logging, fire and acid rain reduced it greatly, but many stands are now recovering. Its resonant wood is sought for guitars and piano soundboards.
      size: Usually 50 to 80 ft tall, reaching 130 ft in the Smokies, with a trunk 1 to 3 ft thick.
      leaves: Four-sided needles about ½ in long that curve toward the twig tip and have no waxy coat. Crushed, they smell faintly of orange rind.
      flowers: Bright red pollen cones appear in May.
      fruit: Tapering, egg-shaped cones 1¼ to 2 in long, with stiff, rounded scales. They fall within a year.
      bark: Gray-brown, in small irregular flakes over a reddish layer.
      twigs: Orange-brown, with hairlike scales around the base of the end bud.
      habitat: Cool, moist slopes, rocky shores and bog margins on acid soil, mostly above 4,500 ft at the southern end of its range.
    similar:
      Picea mariana: Has shorter, dull bluish needles and keeps its small cones for many years.
      Picea glauca: Needles are waxy and strong-smelling, on hairless twigs.
      Abies fraseri: Needles are flat and soft, with two white stripes beneath.
  - id: 659
    latin: Picea sitchensis
    name: Sitka spruce
    other_names: [Tideland spruce, Coast spruce]
    states: CA OR WA
    frequency: common
    plant: {form: pyramidal, height_ft: [100, 280], spread: 0.35, bare_trunk: 0.25, density: medium, details: [buttressed, drooping]}
    leaf: {type: [flat, four-sided], length_in: [0.6, 1.1], tip: [bristle, acute], color: blue-green, underside: pale, details: banded}
    fruit: {color: [tan, brown], size_in: 3, ratio: 2.4, scales: papery}
    bark: {color: gray, inner: purple, twig: tan, relief: coarse}
    account:
      look_for: A huge coastal conifer with stiff, stabbing needles and bark in thin, rounded, chiplike scales.
      description: The world's largest spruce keeps to the fog belt, tolerating salt spray on the very edge of sea cliffs. In the Olympic rain forests its long limbs carry heavy mats of moss and ferns. Seedlings often start on fallen logs, leaving rows of trees on arched roots after the log rots.
      size: Often 100 to 200 ft tall, sometimes 280 ft, with a trunk 4 to 12 ft thick above a swollen base.
      leaves: Needles up to about 1 in long bristle all around the twig. They are too flat to roll easily, green on one face and blue-white on the other.
      flowers: Red pollen cones shed in April and May.
      fruit: Tan to light brown cones 2 to 4 in long, with crinkled, papery, finely toothed scales.
      bark: Gray to purplish brown, never deeply furrowed.
      twigs: Hairless and buff-colored, rough with pegs, the side shoots hanging.
      habitat: Headlands, tidal swamps and river valleys near the ocean, mostly below 1,500 ft.
    similar:
      Pseudotsuga menziesii: Needles are soft, the bark is deeply furrowed, and the cones have forked bracts.
      Tsuga heterophylla: Has short, blunt needles and cones only 1 in long.
