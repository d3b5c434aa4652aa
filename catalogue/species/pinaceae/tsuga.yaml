shared:
  plant: {habit: tree, form: pyramidal, density: dense, details: drooping}
  leaf: {type: [two-ranked, flat], arrangement: alternate, persistence: evergreen, tip: round, color: dark, underside: pale, scent: faint, details: [glossy, banded]}
  fruit: {type: cone, color: [brown, green], posture: hanging, scales: thin}
  bark: {type: furrowed, inner: red-brown}
species:
  - id: 701
    latin: Tsuga canadensis
    name: Eastern hemlock
    other_names: [Canada hemlock, Hemlock spruce]
    states: AL CT DC DE GA IN KY MA MD ME MI MN NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {height_ft: [60, 150], spread: 0.5}
    leaf: {arrangement: [alternate, opposite], length_in: [0.25, 0.8], ratio: 6}
    fruit: {size_in: 0.75, ratio: 1.5}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Lacy, flat sprays of short needles, with a row of tiny ones lying upside down along the top of the twig.
      description: This graceful, nodding-tipped evergreen casts shade so deep that little grows beneath it, keeping trout streams cool and sheltering deer in winter. It may live more than 500 years. Whole forests were once felled for the bark, which was used to tan leather. White cottony specks under the twigs are hemlock woolly adelgids, introduced insects that have killed most large trees in the southern Appalachians.
      size: Usually 60 to 100 ft tall, reaching 150 ft in mountain coves, with a trunk 2 to 4 ft thick.
      leaves: Flat, blunt needles ¼ to ¾ in long, each on a minute stalk, shiny dark green with two white lines below.
      flowers: Round yellow pollen cones ⅛ in wide appear from April to early June.
      fruit: Oval, light brown cones about ¾ in long dangle from the twig ends, opening in fall and lasting through winter.
      bark: Gray-brown to cinnamon, in broad scaly ridges that are purplish where broken.
      twigs: Very thin, yellow-brown and downy.
      habitat: Cool ravines, stream banks, north slopes and rocky ridges on moist, acid soil.
    similar:
      Tsuga caroliniana: Needles stick out in all directions, and the cones are 1 in long or more.
      Abies balsamea: Has longer, stalkless needles, a stiff pointed top and blistered bark.
      Taxus canadensis: A low shrub whose pointed needles are green beneath.
  - id: 702
    latin: Tsuga caroliniana
    name: Carolina hemlock
    states: GA NC SC TN VA
    frequency: scarce
    rare: true
    plant: {height_ft: [35, 80], spread: 0.45}
    leaf: {type: flat, length_in: [0.4, 0.8], ratio: 8, tip: [round, notched]}
    fruit: {size_in: 1.25, ratio: 1.4}
    bark: {color: red-brown, inner: cinnamon, twig: red-brown}
    account:
      look_for: A cliff-top hemlock whose needles bristle all around the twig instead of lying flat.
      description: This compact tree grows only in the southern Appalachians, in small stands at places such as Linville Gorge. It chooses drier, more exposed sites than eastern hemlock and is more closely related to Asian species. The hemlock woolly adelgid threatens it throughout its range.
      size: Generally 35 to 60 ft tall, seldom 80 ft, with a trunk up to 2 ft thick.
      leaves: Glossy, parallel-sided, smooth-edged needles about ½ to ¾ in long, with a pair of white bands underneath.
      flowers: Tiny purplish pollen cones open in March and April.
      fruit: Cones 1 to 1½ in long, with oblong scales that spread at right angles when dry.
      bark: Reddish brown, deeply split into flat, scaly ridges.
      twigs: Orange-brown, with a little short hair.
      habitat: Rocky bluffs, ridges and gorge rims, mostly from 2,300 to 4,000 ft.
    similar:
      Tsuga canadensis: Needles lie in flat sprays, and the cones are under 1 in long.
  - id: 703
    latin: Tsuga heterophylla
    name: Western hemlock
    other_names: [Pacific hemlock, West Coast hemlock]
    states: CA ID MT OR WA
    frequency: common
    plant: {height_ft: [90, 220], spread: 0.32}
    leaf: {arrangement: [alternate, opposite], length_in: [0.25, 0.8], ratio: 7}
    fruit: {size_in: 0.9, ratio: 1.5}
    bark: {color: gray-brown, twig: gray-brown, relief: fine}
    account:
      look_for: A drooping treetop and feathery sprays of short, blunt needles of mixed lengths.
      description: Washington's state tree thrives in shade too deep for Douglas-fir and gradually replaces it in forests that escape fire. Its seedlings sprout thickly on rotting logs and stumps, so grown trees often stand on stiltlike roots. Thin bark and shallow roots make it an easy victim of flames and wind.
      size: Commonly 90 to 170 ft tall, sometimes 220 ft, with a trunk 2 to 5 ft thick.
      leaves: Soft, flat needles ¼ to ¾ in long, spreading to the sides in untidy rows, glossy above and finely white-banded below. Each has a tiny stalk and minutely toothed edges.
      flowers: Small yellow to reddish pollen cones cluster near the shoot tips from April to June.
      fruit: Stalkless, thin-scaled cones up to 1 in long, produced in such numbers that they cover the trail. They hang from the twig tips, ripening from green to brown in one season.
      bark: Gray-brown to russet, about 1 in thick, with narrow, flat ridges. The inner bark is dark red with purple streaks.
      twigs: Slender, hairy and pliant, roughened by tiny leaf bases.
      habitat: Humid coastal and Cascade forests and wet valleys of the northern Rockies, from sea level to about 5,000 ft.
    similar:
      Tsuga mertensiana: Bluish needles surround the twig, and the cones are about twice as long.
      Taxus brevifolia: Needles are pointed and have no white bands.
  - id: 704
    latin: Tsuga mertensiana
    name: Mountain hemlock
    other_names: [Black hemlock, Alpine hemlock]
    states: CA ID MT NV OR WA
    frequency: common
    plant: {habit: [tree, shrub], form: spire, height_ft: [6, 130], spread: 0.3}
    leaf: {type: [flat, four-sided], length_in: [0.4, 1], ratio: 10, color: blue-green, details: combed}
    fruit: {color: [purple, brown], size_in: 2, ratio: 2.5}
    bark: {color: dark-gray, twig: red-brown}
    account:
      look_for: A slender snow-country tree with a nodding tip and starry clusters of short blue-green needles.
      description: This hemlock rings high lakes and meadows from the Sierra Nevada northward, wherever snow lies deepest. Saplings spend more than half the year bent flat under drifts and spring upright in summer, often keeping a curve at the base for life. The branches droop, then lift at their tips.
      size: Usually 25 to 100 ft tall, up to 130 ft, and a 6 to 10 ft shrub on exposed ridges.
      leaves: Plump, blunt needles about ½ to 1 in long, the same waxy color on both sides, radiating all around the shoot.
      flowers: Violet pollen cones hang on thin stalks in June and July.
      fruit: Cylindrical cones 1¼ to 3 in long, rich purple before they dry brown, clustered on the upper branches. They are by far the longest of any hemlock and could pass for small spruce cones.
      bark: Charcoal gray to reddish brown, closely and deeply furrowed into scaly plates, and maroon within.
      twigs: Orange-brown and downy, with many short side shoots that give a tufted look.
      habitat: Subalpine slopes and basins, from about 4,000 ft in Washington to 11,000 ft in California.
    similar:
      Tsuga heterophylla: Has flat sprays of needles that are green above, and cones no more than 1 in long.
      Picea engelmannii: Needles are sharp, and the treetop is stiffly erect.
