shared:
  plant: {habit: tree}
  leaf: {type: bundle, arrangement: [alternate, whorled], persistence: evergreen, scent: faint}
  fruit: {type: cone}
species:
  - id: 660
    latin: Pinus albicaulis
    name: Whitebark pine
    states: CA ID MT NV OR WA WY
    frequency: occasional
    rare: true
    plant: {habit: [tree, shrub], form: irregular, height_ft: [10, 70], spread: 0.8, bare_trunk: 0.15, stems: 3, details: crooked}
    leaf: {bundle: 5, length_in: [1.25, 3.5], color: yellow-green, details: clustered}
    fruit: {color: [purple, brown], size_in: 2.5, ratio: 1.25, scales: thick}
    bark: {type: scaly, color: light-gray, inner: brown, twig: red-brown, relief: fine}
    account:
      look_for: A pale-barked timberline pine with needles in fives and almost never a whole cone on the ground.
      description: Clark's nutcrackers hack open this tree's cones and bury the seeds, and forgotten caches sprout into clumps of trunks. Grizzly bears raid squirrel hoards for the same seeds. Blister rust and bark beetles have killed so many trees that it is federally listed as threatened. Limber pine looks much the same but drops its longer cones whole.
      size: Usually 15 to 50 ft tall, rarely 70 ft, and a low mat on windy crests. Sheltered trees have upswept limbs and a trunk 1 to 2 ft thick.
      leaves: Stiff, slightly curved, yellowish green needles 1¼ to 3½ in long, smooth-edged and bunched at the branch ends. They last four to eight years.
      flowers: Pollen cones are a vivid raspberry red in July.
      fruit: Roundish, pitchy, dark purple cones 1½ to 3 in long, with thick, pointed scales that stay closed. They sit stalkless on the highest limbs and hold large, wingless seeds.
      bark: Smooth and whitish, breaking into thin, brownish, scaly plates on old trunks.
      twigs: Stout and rubbery, red-brown and downy at first, gray and smooth by the second year.
      habitat: Rocky ridges and the highest forests, from about 6,000 to 12,000 ft.
    similar:
      Pinus flexilis: Has yellowish pollen cones and longer tan seed cones that open and fall whole.
      Pinus contorta: Needles are in pairs, and the small cones are prickly.
  - id: 661
    latin: Pinus aristata
    name: Rocky Mountain bristlecone pine
    other_names: [Bristlecone pine, Colorado bristlecone pine]
    states: AZ CO NM
    frequency: occasional
    rare: true
    plant: {habit: [tree, shrub], form: irregular, height_ft: [15, 50], spread: 0.75, bare_trunk: 0.1, details: crooked}
    leaf: {bundle: 5, length_in: [1, 1.6], color: blue-green}
    fruit: {color: [brown, purple], size_in: 3, ratio: 1.8, scales: prickle}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: orange}
    account:
      look_for: Bottlebrush branches of short needles in fives, sprinkled with white resin specks like dandruff.
      description: Leaning, half-stripped trees of this species face the wind on Colorado's high ridges, and the oldest have lived nearly 2,500 years. It also grows in northern New Mexico and on Arizona's San Francisco Peaks.
      size: Mostly 15 to 40 ft tall, sometimes 50 ft, with a squat trunk up to 3 ft thick.
      leaves: Curved, dark bluish green needles 1 to 1½ in long, with a narrow groove on the back. They last 10 to 17 years.
      flowers: Bluish to orange-red pollen cones shed in June and July.
      fruit: Cones 2½ to 4 in long, purple when young, each scale armed with a slender bristle about ¼ in long.
      bark: Pale and smooth on limbs, gray to red-brown and shallowly ridged below.
      twigs: Orange-brown, hidden by foliage for a foot or more.
      habitat: Dry, stony, often south-facing slopes, from about 8,000 to 12,000 ft.
    similar:
      Pinus flexilis: Longer needles lack resin specks, and the cones have no bristles.
  - id: 662
    latin: Pinus arizonica
    name: Arizona pine
    other_names: [Arizona yellow pine]
    synonyms: [Pinus ponderosa var. arizonica]
    states: AZ NM
    frequency: occasional
    plant: {form: oval, height_ft: [60, 110], spread: 0.42, bare_trunk: 0.42}
    leaf: {bundle: [5, 4, 3], length_in: [4, 8], color: green}
    fruit: {color: [brown, red-brown], size_in: 2.75, ratio: 1.3, scales: prickle}
    bark: {type: plated, color: cinnamon, inner: dark-brown, twig: brown, relief: coarse}
    account:
      look_for: A tree like a ponderosa pine, but with thinner needles that are mostly in fives.
      description: This pine of Mexico's Sierra Madre extends north onto the isolated ranges called sky islands. It forms much of the forest along the road up Mount Lemmon, generally a little below ponderosa, of which it was long considered a variety.
      size: Usually 60 to 90 ft tall, reaching 110 ft, with a straight trunk 2 to 4 ft thick.
      leaves: Slender green needles 4 to 8 in long, sometimes in threes or fours, bound by a lasting sheath.
      flowers: Yellow to purplish pollen cones cluster at the shoot bases in May and June.
      fruit: Egg-shaped cones 2 to 3½ in long, with a small, weak prickle on each scale.
      bark: Blackish on young trees, maturing into big cinnamon plates.
      twigs: Thick and brown, often with a waxy film when new.
      habitat: Mountain slopes, canyons and mesas, from about 6,000 to 8,500 ft.
    similar:
      Pinus ponderosa: Has stouter needles, mostly in threes.
      Pinus engelmannii: Needles are 10 in or longer, and the cones are bigger.
      Pinus strobiformis: Its five needles are short and bluish, with no sheath.
  - id: 663
    latin: Pinus attenuata
    name: Knobcone pine
    synonyms: [Pinus tuberculata]
    states: CA OR
    frequency: occasional
    plant: {form: irregular, height_ft: [20, 80], spread: 0.45, density: sparse}
    leaf: {bundle: 3, length_in: [3, 7], color: yellow-green}
    fruit: {color: [tan, gray], size_in: 4.75, ratio: 2.3, count: 3, posture: hanging, scales: prickle, details: [lopsided, curved, closed]}
    bark: {type: scaly, color: gray-brown, twig: red-brown}
    account:
      look_for: Rings of closed, knobby, down-pointing cones clamped to the trunk and main limbs.
      description: This thin-crowned pine stores its seeds for life, sometimes until the growing trunk swallows the cones. A wildfire kills the tree but melts the resin seal, and a crowded stand of seedlings, all the same age, follows.
      size: Commonly 20 to 50 ft tall, occasionally 80 ft, often forked near the top.
      leaves: Slender, pale yellow-green needles 3 to 7 in long, three to a bundle.
      flowers: Orange-brown pollen cones shed from March to May.
      fruit: Narrow, curved, yellow-brown cones 3 to 6 in long, with pyramid-shaped knobs on the outer side.
      bark: Thin and gray-brown, loosely scaly low down and nearly smooth above.
      twigs: Red-brown and upswept, with resinous buds.
      habitat: Dry ridges and chaparral on poor, rocky or serpentine soil, mostly from 1,000 to 5,500 ft.
    similar:
      Pinus radiata: Has dense, dark green foliage and broader cones with rounded knobs.
      Pinus muricata: Needles are in pairs, and the cones are shorter and spiny.
  - id: 664
    latin: Pinus balfouriana
    name: Foxtail pine
    states: CA
    frequency: occasional
    plant: {form: irregular, height_ft: [20, 70], spread: 0.5, bare_trunk: 0.15, details: massive}
    leaf: {bundle: 5, length_in: [0.6, 1.6], color: green}
    fruit: {color: [red-brown, purple], size_in: 3.5, ratio: 2, posture: hanging, scales: thick}
    bark: {type: plated, color: cinnamon, twig: red-brown}
    account:
      look_for: A stout, upright timberline pine with bushy, tail-like branches and cones that are almost free of prickles.
      description: Two populations of this bristlecone relative grow 300 miles apart, in the Klamath Mountains and around the headwaters of the Kern River. The widely spaced trees often carry a dead golden spike above the living crown, and they do not creep as whitebark pines do.
      size: Generally 20 to 50 ft tall, at most 70 ft, with a trunk 2 to 5 ft thick.
      leaves: Needles in fives, about 1 to 1½ in long, bright green outside and white on the inner faces.
      flowers: Red to yellowish pollen cones open in July and August.
      fruit: Drooping cones 2½ to 4½ in long, tapered at the base, deep purple ripening red-brown.
      bark: Cinnamon and broken into squarish plates in the Sierra, grayer in the north.
      twigs: Densely clothed in needles for 10 to 20 in.
      habitat: Open rocky slopes, at about 6,500 to 8,000 ft in the Klamaths and 9,000 to 12,000 ft in the southern Sierra Nevada.
    similar:
      Pinus longaeva: Cone scales end in a fine bristle, and it grows in the desert ranges.
      Pinus albicaulis: Has whitish bark and longer needles tufted only at the twig tips.
  - id: 665
    latin: Pinus banksiana
    name: Jack pine
    other_names: [Scrub pine, Gray pine]
    synonyms: [Pinus divaricata]
    states: IL IN ME MI MN NH NY VT WI
    frequency: common
    plant: {form: irregular, height_ft: [20, 85], spread: 0.5, density: sparse, details: crooked}
    leaf: {bundle: 2, length_in: [0.75, 2], color: yellow-green, details: twisted}
    fruit: {color: [tan, brown, gray], size_in: 1.7, ratio: 2.1, count: 2, posture: erect, scales: thick, details: [curved, lopsided, closed]}
    bark: {type: scaly, color: dark-gray, inner: red-brown, twig: red-brown}
    account:
      look_for: Very short paired needles spread in a V, and curved, closed cones that point toward the branch tip.
      description: The northernmost American pine is a scruffy tree that hangs on to its dead branches. Most of its cones stay sealed until fire opens them, so it grows in stands of a single age. In Michigan and Wisconsin, Kirtland's warbler nests almost only on the ground beneath young thickets of it. The introduced Scots pine, often planted on the same sands, has bluer needles and bright orange upper bark.
      size: Usually 20 to 55 ft tall, rarely 85 ft, with a trunk about 1 ft thick.
      leaves: Stiff, slightly twisted olive green needles ¾ to 2 in long, turning yellower in winter.
      flowers: Small yellow pollen cones are bunched below the new shoots in May and June.
      fruit: Horn-shaped, bumpy cones 1¼ to 2 in long, often in pairs and practically without prickles. They fade from light brown to gray over many years on the tree.
      bark: Dark gray to reddish brown, in thin, flaky ridges.
      twigs: Slender and tough, with pale, resin-coated buds.
      habitat: Dry sand plains, dunes, burns and bare rock outcrops, mainly around the upper Great Lakes.
    similar:
      Pinus resinosa: Paired needles are 4 to 6½ in long, on a tall, straight, reddish trunk.
      Pinus rigida: Needles are longer and in threes, and the cones are prickly.
  - id: 666
    latin: Pinus cembroides
    name: Mexican pinyon
    other_names: [Mexican piñon]
    states: TX
    frequency: occasional
    plant: {habit: [tree, shrub], form: round, height_ft: [15, 45], spread: 0.8, bare_trunk: 0.2}
    leaf: {bundle: [3, 2], length_in: [1, 2.4], color: green}
    fruit: {color: [red-brown, tan], size_in: 1.4, ratio: 0.9, scales: thick}
    bark: {type: scaly, color: dark-brown, inner: red-brown, twig: gray}
    account:
      look_for: A small, round-headed pine with short, thin needles mostly in threes and squat little cones.
      description: The most widespread pinyon of Mexico crosses the border into the Chisos and Davis mountains of Texas, where it shades many of the high trails. Mexican jays harvest and bury its seeds. Similar trees farther west are now mostly called border pinyon.
      size: Typically 15 to 30 ft tall, up to 45 ft in canyons.
      leaves: Flexible, dull green needles 1 to 2¼ in long, sometimes paired, with faint pale lines on every face.
      flowers: Yellow pollen cones about ¼ in long appear in spring.
      fruit: Resinous cones 1 to 2 in long, wider than long when open, holding a few wingless, very hard-shelled seeds.
      bark: Dark reddish brown, shallowly cracked into scaly plates.
      twigs: Thin, turning gray, and rough where bundles have dropped.
      habitat: Rocky slopes with oaks and junipers, mostly on volcanic soil, from about 5,000 to 7,500 ft.
    similar:
      Pinus remota: Needles are mostly paired, and the seeds have paper-thin shells.
      Pinus edulis: Has thicker, stiffer needles in twos.
  - id: 667
    latin: Pinus clausa
    name: Sand pine
    other_names: [Florida scrub pine]
    states: AL FL
    frequency: common
    plant: {form: irregular, height_ft: [20, 70], spread: 0.6, bare_trunk: 0.25, details: crooked}
    leaf: {bundle: 2, length_in: [2, 3.5], color: green, details: twisted}
    fruit: {color: [brown, gray], size_in: 2.5, ratio: 1.9, count: 3, scales: prickle, details: closed}
    bark: {type: scaly, color: gray-brown, inner: red-brown, twig: gray}
    account:
      look_for: A leaning, twiggy pine on white sand, with short paired needles and many old gray cones.
      description: This is the tree of the Florida scrub, and Ocala National Forest holds its largest stand. On the peninsula its cones stay shut until a crown fire kills the parent. In the Panhandle and coastal Alabama most open as soon as they ripen.
      size: Usually 20 to 50 ft tall, occasionally 70 ft, with a trunk about 1 ft thick.
      leaves: Soft, fine, slightly twisted needles 2 to 3½ in long, in twos.
      flowers: Brownish yellow pollen cones shed early, from late December to February.
      fruit: Narrowly egg-shaped cones 2 to 3 in long with short, stout prickles, clustered and sometimes embedded in the limbs.
      bark: Gray-brown and scaly at the base, smooth higher up.
      twigs: Slender and smooth, not flaky.
      habitat: Deep, dry sands of coastal dunes and ancient inland ridges, above evergreen scrub oaks.
    similar:
      Pinus glabra: Grows among hardwoods in moist soil, with finely furrowed bark and nearly unarmed cones.
      Pinus echinata: Has rough, flaky twigs and broad reddish bark plates.
  - id: 668
    latin: Pinus contorta
    name: Lodgepole pine
    other_names: [Shore pine, Tamarack pine, Sierra lodgepole pine]
    synonyms: [Pinus murrayana]
    states: CA CO ID MT NV OR SD UT WA WY
    frequency: common
    plant: {habit: [tree, shrub], form: columnar, height_ft: [20, 150], spread: 0.25, bare_trunk: 0.42}
    leaf: {bundle: 2, length_in: [1, 3], color: yellow-green, details: twisted}
    fruit: {color: [tan, brown, gray], size_in: 1.6, ratio: 1.4, count: 2, scales: prickle, details: lopsided}
    bark: {type: scaly, color: gray-brown, inner: orange, twig: orange, relief: fine}
    account:
      look_for: Short, twisted needles in pairs, small prickly cones, and thin bark in small, curling flakes.
      description: In the Rockies this pine covers whole plateaus with crowded, pole-straight trunks, which Plains peoples used to frame tipis. Many of its cones open only in fire, as they did across Yellowstone in 1988. Sierra trees are stouter and shed seed yearly, while the coastal form, called shore pine, is low, dark and crooked. Blobs of pitch on a trunk mark attacks by mountain pine beetles.
      size: Commonly 50 to 90 ft tall, rarely 150 ft, but often only 20 to 30 ft by the sea.
      leaves: Stiff needles 1 to 3 in long, yellow-green in the mountains and deep green on the coast.
      flowers: Yellow to orange-red pollen cones shed from May to July, leaving a yellow film on lakes.
      fruit: Lopsided, egg-shaped cones 1 to 2 in long, often bent backward and clinging to the branch for years.
      bark: Gray to orange-brown and seldom over ½ in thick. Shore pine bark is darker and furrowed.
      twigs: Orange-brown and rough, with pitchy buds.
      habitat: Old burns, pumice flats, meadow edges and slopes up to 11,500 ft, as well as coastal dunes and bogs.
    similar:
      Pinus ponderosa: Needles are at least 4 in long and usually in threes.
      Pinus albicaulis: Needles are in fives, and the bark is whitish.
      Pinus flexilis: Has five needles to a bundle and much larger, unarmed cones.
  - id: 669
    latin: Pinus coulteri
    name: Coulter pine
    other_names: [Bigcone pine]
    states: CA
    frequency: occasional
    plant: {form: pyramidal, height_ft: [35, 85], spread: 0.62, bare_trunk: 0.18}
    leaf: {bundle: 3, length_in: [6, 12], color: gray-green}
    fruit: {color: [tan], size_in: 11, ratio: 1.7, posture: hanging, scales: hooked}
    bark: {type: furrowed, color: dark-gray, inner: dark-brown, twig: brown, relief: coarse}
    account:
      look_for: Enormous, pitchy, yellow-brown cones armed with curved claws, among long, stiff needles.
      description: No pine has heavier cones. A green one can weigh 5 pounds or more, so the ground beneath is a poor place for a tent. The tree has a single trunk and long, low limbs, and is scattered through the coastal mountains from Mount Diablo southward.
      size: Usually 35 to 70 ft tall, sometimes 85 ft, with a trunk up to 3 ft thick.
      leaves: Stout, dark gray-green needles 6 to 12 in long, in threes, standing out in big brushes.
      flowers: Purplish to yellow pollen cones about 1 in long open in May and June.
      fruit: Cones are 8 to 14 in long. Each dark seed is shorter than its wing.
      bark: Dark gray to nearly black, with scaly, connecting ridges.
      twigs: Very thick and rough, often with a violet bloom.
      habitat: Dry, rocky slopes where chaparral meets oak and pine forest, from about 1,000 to 7,000 ft.
    similar:
      Pinus sabiniana: Has a forked trunk, wispy drooping needles and rounder, chocolate brown cones.
      Pinus jeffreyi: Cones are much lighter, with small prickles instead of claws.
  - id: 670
    latin: Pinus discolor
    name: Border pinyon
    other_names: [Border piñon]
    synonyms: [Pinus cembroides var. bicolor]
    states: AZ NM
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [12, 50], spread: 0.72, bare_trunk: 0.15}
    leaf: {bundle: [3, 4], length_in: [1.1, 2.4], color: dark, underside: pale, details: banded}
    fruit: {color: [red-brown, tan], size_in: 1.2, ratio: 0.95, scales: thick}
    bark: {type: scaly, color: gray, inner: orange, twig: gray}
    account:
      look_for: Short, two-toned needles in threes, dark green on the outside and chalky white on the inner faces.
      description: The pinyon of the Chiricahua, Huachuca and Santa Rita mountains grows scattered among evergreen oaks rather than in pure woodland. Mexican jays carry off its seeds and hide them, and the forgotten ones sprout. Older guides include it in Mexican pinyon.
      size: Mostly 12 to 30 ft tall, rarely 50 ft, with a short trunk.
      leaves: Fine, pliable needles about 1¼ to 2¼ in long, now and then in fours.
      flowers: Small yellowish pollen cones shed in late spring or early summer.
      fruit: Rounded, orange-brown cones little more than 1 in long, with a few thick-shelled, wingless seeds.
      bark: Gray and raggedly scaly, showing orange in the cracks.
      twigs: Slim and gray. The sheath of each bundle curls back into a tiny rosette.
      habitat: Dry slopes and ridges with alligator juniper and manzanita, from about 5,000 to 8,000 ft.
    similar:
      Pinus edulis: Needles are thicker, paired and about the same color all around.
  - id: 671
    latin: Pinus echinata
    name: Shortleaf pine
    other_names: [Shortleaf yellow pine, Southern yellow pine]
    states: AL AR DC DE FL GA IL KY LA MD MO MS NC NJ NY OH OK PA SC TN TX VA WV
    frequency: common
    plant: {form: oval, height_ft: [60, 120], spread: 0.38, bare_trunk: 0.52}
    leaf: {bundle: [2, 3], length_in: [2.75, 5], color: dark}
    fruit: {color: [brown, gray], size_in: 2, ratio: 1.5, scales: prickle}
    bark: {type: plated, color: red-brown, inner: dark-brown, twig: red-brown}
    account:
      look_for: A straight pine loaded with small cones, with needles in both twos and threes and tiny pits in its bark plates.
      description: The widest-ranging of the southern yellow pines is most abundant in the Ouachitas and Ozarks, and is Missouri's only native pine. Tufts of needles often sprout right from its trunk and limbs. Seedlings have a crook at ground level with buds that regrow after fire, and the species has lost much ground where woods no longer burn.
      size: Usually 60 to 100 ft tall, at times 120 ft, with a trunk 2 to 3 ft thick.
      leaves: Slender, flexible, dark green needles about 3 to 5 in long, not noticeably twisted.
      flowers: Pale purplish to yellow pollen cones shed in March and April.
      fruit: Egg-shaped, dull brown cones 1½ to 2½ in long, with short, weak prickles. They remain for years after opening.
      bark: Flat, flaky, red-brown plates, dotted with resin pockets like pinhead craters.
      twigs: Greenish with a whitish bloom at first, soon red-brown and rough.
      habitat: Dry ridges, rocky or sandy uplands and old fields, commonly with oaks and hickories, up to about 3,000 ft.
    similar:
      Pinus taeda: Needles are 6 to 9 in long, and the larger cones are sharply armed.
      Pinus virginiana: Needles are shorter, strongly twisted and always paired.
      Pinus rigida: Has stiff, twisted needles in threes and stouter prickles.
  - id: 672
    latin: Pinus edulis
    name: Two-needle pinyon
    other_names: [Pinyon pine, Piñon, Colorado pinyon]
    states: AZ CA CO NM NV OK TX UT WY
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 45], spread: 0.9, bare_trunk: 0.12, density: dense}
    leaf: {bundle: [2, 1, 3], length_in: [0.75, 2], color: green, scent: strong}
    fruit: {color: [tan, red-brown, green], size_in: 1.7, ratio: 0.95, scales: thick}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: tan}
    account:
      look_for: A low, bushy pine with short, curved needles in pairs and stubby cones that open like wooden roses.
      description: New Mexico's state tree joins junipers in the dwarf woodland that covers the mesas of the Four Corners region. Heavy seed crops come only every few years, and flocks of pinyon jays bury them by the thousand. It grows very slowly and can pass 600 years, though drought and bark beetles have lately killed millions. Its sweet smoke scents southwestern towns in winter.
      size: Commonly 10 to 30 ft tall, rarely 45 ft, with a short, often crooked trunk.
      leaves: Stiff, fragrant needles ¾ to 2 in long, pale-lined on the inner face. A few may be single or in threes.
      flowers: Clusters of yellow to reddish pollen cones ¼ in long open in May and June.
      fruit: Sticky cones 1½ to 2 in long, with a few thick, unarmed scales that cradle wingless brown seeds ½ in long in early fall.
      bark: Gray to reddish brown, in shallow, irregular ridges, often with lumps of pitch.
      twigs: Stout and tan, aging gray.
      habitat: Dry plateaus, foothills and canyon rims, mostly from 4,500 to 8,500 ft.
    similar:
      Pinus monophylla: Needles are single, round and gray-green.
      Pinus discolor: Has finer needles in threes, bright white on the inside.
  - id: 673
    latin: Pinus elliottii
    name: Slash pine
    other_names: [South Florida slash pine, Dade County pine, Swamp pine]
    synonyms: [Pinus densa]
    states: AL FL GA LA MS SC
    frequency: common
    plant: {form: oval, height_ft: [50, 110], spread: 0.4, bare_trunk: 0.6}
    leaf: {bundle: [2, 3], length_in: [6, 11], color: dark, details: [glossy, clustered]}
    fruit: {color: [red-brown, brown], size_in: 4.75, ratio: 1.7, scales: prickle, details: stalked}
    bark: {type: plated, color: red-brown, inner: orange, twig: brown}
    account:
      look_for: Long, glossy needles in both twos and threes, and stalked cones that look varnished.
      description: Once kept to wet ground by frequent fires, this fast-growing pine now fills plantations across the Deep South. It was a chief source of turpentine, and old trunks may still show chevron-shaped scars. The South Florida form, which makes up the pine rocklands, has a flatter crown and grasslike seedlings.
      size: Usually 50 to 100 ft tall, sometimes 110 ft, with a clear trunk 2 to 3 ft thick.
      leaves: Dark green needles 6 to 11 in long, angled forward in broomlike tufts.
      flowers: Purple pollen cones up to 2 in long shed in January and February.
      fruit: Shiny chestnut cones 3 to 6 in long with small prickles, falling the year after they ripen.
      bark: Broad orange- to purple-brown plates that peel in papery layers.
      twigs: About as thick as a pencil, ending in a rusty bud.
      habitat: Wet flatwoods, pond margins, barrier islands and limestone rockland.
    similar:
      Pinus palustris: Has thumb-thick twigs, silvery buds, larger cones and needles in threes.
      Pinus taeda: Needles are shorter and in threes, and the dull cones are stalkless.
  - id: 674
    latin: Pinus engelmannii
    name: Apache pine
    other_names: [Arizona longleaf pine]
    synonyms: [Pinus latifolia, Pinus apacheca]
    states: AZ NM
    frequency: occasional
    plant: {form: oval, height_ft: [50, 100], spread: 0.5, bare_trunk: 0.42, density: sparse}
    leaf: {bundle: [3, 4, 5], length_in: [9, 15], color: green, details: [drooping, clustered]}
    fruit: {color: [tan, brown], size_in: 5, ratio: 1.4, scales: prickle, details: lopsided}
    bark: {type: furrowed, color: dark-brown, inner: tan, twig: gray-brown, relief: coarse}
    account:
      look_for: Great mops of foot-long needles at the ends of a few very thick branches.
      description: This Mexican pine has the longest needles in the Southwest and enters the country in a handful of border ranges, notably the Chiricahuas and Huachucas. Seedlings resemble clumps of grass for several years while they build a deep root.
      size: Generally 50 to 75 ft tall, seldom 100 ft, with a trunk 2 to 3 ft thick.
      leaves: Spreading or drooping dull green needles 9 to 15 in long, usually in threes, with sheaths over 1 in long.
      flowers: Yellowish pollen cones about 1 in long open in May.
      fruit: Hard, slightly lopsided cones 4 to 6 in long with raised, prickly scales. They leave a few basal scales on the branch when they fall.
      bark: Dark brown and deeply furrowed, with yellowish plates in age.
      twigs: Up to ¾ in or more thick, with large, resinous buds.
      habitat: Canyons and slopes in pine-oak woodland, from about 5,000 to 8,200 ft.
    similar:
      Pinus ponderosa: Needles are under 10 in long, on thinner twigs.
      Pinus arizonica: Has much shorter needles in fives and smaller cones.
  - id: 675
    latin: Pinus flexilis
    name: Limber pine
    other_names: [Rocky Mountain white pine]
    states: AZ CA CO ID MT ND NE NM NV OR SD UT WY
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [10, 80], spread: 0.75, bare_trunk: 0.15, stems: 2, details: crooked}
    leaf: {bundle: 5, length_in: [1.25, 3.5], color: blue-green, details: clustered}
    fruit: {color: [tan, brown, green], size_in: 4.5, ratio: 1.9, scales: thick}
    bark: {type: scaly, color: gray, inner: dark-brown, twig: light-gray}
    account:
      look_for: Short needles in fives on rubbery gray twigs, with thick-scaled, unarmed cones lying beneath the tree.
      description: A tree of windy, rocky places, with branches so supple that they bend under gales and snow without breaking. It has an unusually wide span of elevation, from buttes on the Great Plains to timberline. Clark's nutcrackers plant its seeds in caches, which is why several trunks often rise together. Some trees exceed 1,500 years. Dead, rust-colored branches in a green crown are often a sign of blister rust.
      size: Usually 20 to 50 ft tall, rarely 80 ft and only 10 ft on harsh sites, with a short trunk and long, upturned limbs.
      leaves: Stiff, smooth-edged needles 1¼ to 3½ in long, with fine white lines on all sides, tufted near the twig ends.
      flowers: Yellow to pale red pollen cones shed in June and July.
      fruit: Pitchy cones 3 to 6 in long, green ripening to yellow-brown, that open to drop large, nearly wingless seeds.
      bark: Silvery and smooth when young, darkening into scaly blocks.
      twigs: Thick, tough and very pliable.
      habitat: Dry ridges, outcrops and exposed slopes, mostly from 5,000 to 12,000 ft, lower in the Dakotas.
    similar:
      Pinus albicaulis: Cones are short and purple, and are torn apart by birds instead of falling whole.
      Pinus strobiformis: Taller, with longer cones whose scale tips curl back.
      Pinus aristata: Needles are shorter and flecked with resin, and the cones are bristly.
  - id: 676
    latin: Pinus glabra
    name: Spruce pine
    other_names: [Walter's pine, Cedar pine]
    states: AL FL GA LA MS SC
    frequency: occasional
    plant: {form: oval, height_ft: [60, 110], spread: 0.45, bare_trunk: 0.38}
    leaf: {bundle: 2, length_in: [1.5, 4], color: dark, details: twisted}
    fruit: {color: [brown, gray], size_in: 1.9, ratio: 1.4, scales: thin}
    bark: {type: furrowed, color: dark-gray, twig: gray, relief: fine}
    account:
      look_for: A short-needled pine of shady hardwood bottoms, with gray, closely ridged bark like an oak's.
      description: Unlike other southern pines, this one tolerates shade and is easily killed by fire. It grows singly among magnolias, beeches and oaks and almost never forms a stand. Many walkers pass the trunk without realizing that it belongs to a pine.
      size: Commonly 60 to 90 ft tall, reaching 110 ft, with a trunk 2 to 3 ft thick.
      leaves: Soft, slender, twisted needles 1½ to 4 in long, two to a bundle.
      flowers: Small purplish brown pollen cones open in February and March.
      fruit: Rounded cones 1½ to 2½ in long, with tiny prickles that soon wear off. They stay on for several years.
      bark: Narrowly furrowed, without broad plates, and quite smooth on the upper trunk.
      twigs: Thin, gray and smooth.
      habitat: Moist hammocks, stream terraces and ravine slopes on the Coastal Plain.
    similar:
      Pinus echinata: An upland tree with wide, reddish bark plates and rough twigs.
      Pinus clausa: Smaller, on dry sand, with distinctly prickly cones.
  - id: 677
    latin: Pinus jeffreyi
    name: Jeffrey pine
    states: CA NV OR
    frequency: common
    plant: {form: oval, height_ft: [60, 180], spread: 0.38, bare_trunk: 0.33}
    leaf: {bundle: 3, length_in: [5, 10], color: blue-green, scent: strong}
    fruit: {color: [red-brown, brown, purple], size_in: 7.5, ratio: 1.4, scales: prickle}
    bark: {type: plated, color: red-brown, inner: dark-brown, twig: purple, relief: coarse}
    account:
      look_for: Big beehive-shaped cones with prickles that turn inward, and bark that smells of vanilla or butterscotch.
      description: This pine takes over from ponderosa on colder, higher or harsher ground, and forms open forests around Lake Tahoe and Mammoth Lakes. On granite domes it grows squat and wind-bent. Walkers tell the two apart by handling a cone, recalling the phrase gentle Jeffrey, prickly ponderosa.
      size: Usually 60 to 140 ft tall, up to 180 ft, with a trunk 3 to 6 ft thick.
      leaves: Stout, dull blue-green needles 5 to 10 in long, in threes, with visible white lines.
      flowers: Yellow to purplish pollen cones about 1 in long shed in June and July.
      fruit: Cones 5 to 10 in long with closely packed scales, about the same brown above and below.
      bark: Dark reddish or purplish brown, in narrow plates between deep furrows.
      twigs: New shoots have a waxy lilac bloom, and the buds are not sticky.
      habitat: Dry slopes and flats, mostly from 5,000 to 9,500 ft, but much lower on serpentine in the Klamath region.
    similar:
      Pinus ponderosa: Cones are 3 to 6 in long with outward prickles, and the needles are yellower.
      Pinus coulteri: Very heavy cones bear long, curved claws.
  - id: 678
    latin: Pinus lambertiana
    name: Sugar pine
    states: CA NV OR
    frequency: common
    plant: {form: tiered, height_ft: [120, 230], spread: 0.4, bare_trunk: 0.42, density: sparse}
    leaf: {bundle: 5, length_in: [2, 4.25], color: blue-green, details: banded}
    fruit: {color: [tan, brown], size_in: 15, ratio: 3.4, posture: hanging, scales: thin, details: stalked}
    bark: {type: furrowed, color: red-brown, inner: purple, twig: gray-brown, relief: coarse}
    account:
      look_for: Cones more than a foot long, dangling from the tips of long, level limbs high overhead.
      description: The largest of all pines also bears the longest cones. It grows scattered among firs and incense-cedars, and can be picked out from far away by a few great branches that reach well beyond the rest. Logging and white pine blister rust have thinned its numbers.
      size: Often 120 to 200 ft tall, occasionally 230 ft, with a trunk 3 to 7 ft thick.
      leaves: Sharp, slightly twisted, blue-green to gray-green needles 2 to 4¼ in long, in fives, with white lines on all three faces. The sheath around each bundle soon falls.
      flowers: Yellow pollen cones about ½ in long appear from May to July.
      fruit: Stalked, glossy yellow-brown cones 10 to 20 in long and 4 to 5 in wide when open, with stiff scales and no prickles, ripening in their second summer.
      bark: Thin and gray-green on young trees. Old trunks are cinnamon to purplish, with deep furrows between long ridges that shed small, loose scales.
      twigs: Finely hairy when new, with red-brown buds.
      habitat: Mixed conifer forest on mountain slopes, mainly from 2,500 to 9,000 ft, at its best on the west side of the Sierra Nevada.
    similar:
      Pinus monticola: Cones are thinner and usually under 10 in long, and the bark breaks into small squares.
  - id: 679
    latin: Pinus leiophylla
    name: Chihuahua pine
    other_names: [Chihuahuan pine]
    synonyms: [Pinus chihuahuana, Pinus leiophylla var. chihuahuana]
    states: AZ NM
    frequency: occasional
    plant: {form: irregular, height_ft: [30, 80], spread: 0.5, bare_trunk: 0.35, density: sparse}
    leaf: {bundle: [3, 4], length_in: [2.25, 4.75], color: gray-green}
    fruit: {color: [brown, gray], size_in: 2, ratio: 1.4, scales: prickle, details: stalked}
    bark: {type: furrowed, color: dark-gray, inner: red-brown, twig: orange, relief: coarse}
    account:
      look_for: A thin-crowned, dark-barked pine cluttered with small stalked cones, often with needle tufts on its trunk.
      description: This pine of the border mountains breaks several family rules. Its cones take three years to ripen instead of two, it sheds the sheaths from its needle bundles as white pines do, and it sprouts again after being burned or cut.
      size: Usually 30 to 60 ft tall, rarely 80 ft, with a trunk 1 to 2 ft thick.
      leaves: Dull gray-green needles about 2½ to 4½ in long, normally three together.
      flowers: Yellow pollen cones about ½ in long open in late spring.
      fruit: Egg-shaped cones 1½ to 2½ in long on ½ in stalks, with frail prickles. They hang on for five years or more.
      bark: Blackish and thick, with reddish furrows.
      twigs: Slender and orange-brown, sometimes waxy.
      habitat: Dry, rocky slopes and benches among evergreen oaks, from 5,000 to 7,800 ft.
    similar:
      Pinus ponderosa: Longer needles keep their sheaths, and the nearly stalkless cones soon fall.
      Pinus discolor: A smaller tree with needles about 2 in long and few-scaled cones.
  - id: 680
    latin: Pinus longaeva
    name: Great Basin bristlecone pine
    other_names: [Bristlecone pine, Ancient bristlecone pine, Intermountain bristlecone pine]
    synonyms: [Pinus aristata var. longaeva]
    states: CA NV UT
    frequency: occasional
    plant: {form: irregular, height_ft: [15, 55], spread: 0.85, bare_trunk: 0.1, density: sparse, details: [crooked, massive]}
    leaf: {bundle: 5, length_in: [0.6, 1.4], color: dark}
    fruit: {color: [red-brown, purple], size_in: 3, ratio: 1.9, posture: hanging, scales: prickle}
    bark: {type: furrowed, color: red-brown, inner: tan, twig: red-brown}
    account:
      look_for: A gnarled trunk of bare, wind-polished wood, with long bottlebrush shoots of short needles in fives.
      description: These are the oldest known individual trees, some in California's White Mountains having passed 4,800 years. The most ancient grow on the worst sites, with only a strip of living bark. Great Basin National Park and Cedar Breaks also have fine groves.
      size: Mostly 15 to 35 ft tall, up to 55 ft on better soil, with a trunk that may be over 6 ft thick.
      leaves: Deep green needles about 1 in long, usually without resin flecks. They can stay alive for 30 years or more.
      flowers: Purple-red pollen cones open in July.
      fruit: Round-based cones 2½ to 3¾ in long, purple before ripening, with a fine, fragile bristle on each scale.
      bark: Red-brown, in irregular, blocky ridges.
      twigs: Often hanging, and hidden by the crowded needles.
      habitat: Barren limestone and dolomite slopes of desert ranges, from about 7,000 to 11,500 ft.
    similar:
      Pinus flexilis: Longer needles are tufted at the twig ends, and the tan cones have no bristles.
      Pinus balfouriana: Cones taper at the base and have only minute prickles.
  - id: 681
    latin: Pinus monophylla
    name: Singleleaf pinyon
    other_names: [Single-leaf piñon, One-needle pinyon]
    synonyms: [Pinus californiarum]
    states: AZ CA ID NM NV UT
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [15, 45], spread: 0.85, bare_trunk: 0.1, density: dense}
    leaf: {bundle: [1, 2], length_in: [1, 2.4], color: gray-green, scent: strong}
    fruit: {color: [tan, brown, green], size_in: 2.3, ratio: 1, scales: thick}
    bark: {type: scaly, color: dark-gray, inner: red-brown, twig: gray-brown}
    account:
      look_for: A rounded, gray-green pine whose stiff, round needles are attached one at a time.
      description: The world's only one-needled pine darkens the middle slopes of nearly every range in central Nevada, usually beside Utah juniper. Young trees are neat and silvery, while old ones spread and twist. It has been central to Paiute, Shoshone and Washoe life for thousands of years, and great tracts were cut to make charcoal for silver smelters.
      size: Typically 15 to 30 ft tall, sometimes 45 ft, often forking low.
      leaves: Thick, sharp, slightly curved needles 1 to 2¼ in long, waxy and resin-scented, each with a tiny papery collar at the base when new. They are finely lined with white, and an occasional tree bears some in pairs.
      flowers: Yellow pollen cones crowd the new growth in May and June.
      fruit: Very pitchy, globe-shaped cones 2 to 3 in long, opening in early fall. Jays and nutcrackers carry off the large, wingless seeds.
      bark: Smooth and light gray at first, later dark, with scaly ridges and red-brown furrows.
      twigs: Stout, orange-brown fading to gray.
      habitat: Arid, gravelly slopes and ridges of the Great Basin and Mojave Desert ranges, from 3,500 to 9,000 ft.
    similar:
      Pinus edulis: Needles are greener and in pairs.
      Pinus quadrifolia: Has shorter needles, mostly in fours.
  - id: 682
    latin: Pinus monticola
    name: Western white pine
    other_names: [Idaho white pine, Silver pine]
    states: CA ID MT NV OR WA
    frequency: occasional
    plant: {form: tiered, height_ft: [80, 200], spread: 0.3, bare_trunk: 0.35}
    leaf: {bundle: 5, length_in: [1.5, 4.5], color: blue-green, details: banded}
    fruit: {color: [tan, brown, green, purple], size_in: 7.5, ratio: 3.3, posture: hanging, scales: thin, details: [stalked, curved]}
    bark: {type: blocky, color: gray, inner: cinnamon, twig: red-brown}
    account:
      look_for: Soft blue-green needles in fives, banana-shaped cones, and bark checked into small squares.
      description: Idaho's state tree once formed magnificent stands in the northern Rockies, until logging and an introduced blister rust removed most of them. It has a narrow crown of regular, well-spaced whorls. In the Sierra Nevada it is a stockier tree of high elevations, with upreaching limbs and redder bark. Open-grown trees may have a few long, wide-reaching branches.
      size: Commonly 80 to 160 ft tall, reaching 200 ft, with a trunk 2 to 5 ft thick.
      leaves: Slender, blunt-pointed needles 1½ to 4½ in long, with minutely toothed edges and white lines on the two inner faces only.
      flowers: Clusters of yellow pollen cones shed in June and early July.
      fruit: Slightly curved cones 4 to 12 in long, with thin, resin-tipped scales, hanging in bunches from the top branches. They ripen from green or purple to yellow-brown, and the scales nearest the stalk bend backward.
      bark: Smooth and gray-green in youth, later purplish gray to cinnamon and tiled.
      twigs: Coated in fine rusty down during their first year.
      habitat: Moist valleys and slopes, from sea level around Puget Sound to over 10,000 ft in California.
    similar:
      Pinus lambertiana: Cones are thicker and 10 to 20 in long, and the bark has long ridges.
      Pinus albicaulis: Has stiffer needles and small, round purple cones.
  - id: 683
    latin: Pinus muricata
    name: Bishop pine
    other_names: [Pricklecone pine]
    synonyms: [Pinus remorata]
    states: CA
    frequency: occasional
    plant: {form: round, height_ft: [30, 90], spread: 0.7, bare_trunk: 0.3, density: dense}
    leaf: {bundle: 2, length_in: [3, 6], color: dark, details: twisted}
    fruit: {color: [brown, gray], size_in: 2.75, ratio: 1.4, count: 4, scales: prickle, details: [lopsided, closed]}
    bark: {type: furrowed, color: dark-gray, inner: dark-brown, twig: brown, relief: coarse}
    account:
      look_for: A dark coastal pine with paired needles and whorls of spiny, tightly closed cones along its limbs.
      description: This pine grows in separate patches along the California coast and on two of the Channel Islands. Its cones wait many years for fire or a very hot day. At Point Reyes, thickets of it sprang up after a 1995 wildfire.
      size: Usually 30 to 60 ft tall, up to 90 ft in the north, and dwarfed on hardpan.
      leaves: Stiff, somewhat twisted needles 3 to 6 in long, deep green in the south and bluer north of Sonoma County.
      flowers: Orange pollen cones form long clusters in spring.
      fruit: Lopsided cones 2 to 3½ in long, bent back against the branch, the outer scales usually drawn into stout spurs.
      bark: Thick and dark gray, with long, rough ridges.
      twigs: Stout and orange-brown, darkening with age.
      habitat: Foggy headlands, terraces and ridges on poor, acid soil, mostly below 1,300 ft.
    similar:
      Pinus radiata: Needles are in threes, and the larger cones have smooth, rounded knobs.
      Pinus contorta: Needles are under 3 in long, and the cones are smaller.
  - id: 684
    latin: Pinus palustris
    name: Longleaf pine
    other_names: [Longleaf yellow pine, Georgia pine, Longstraw pine]
    synonyms: [Pinus australis]
    states: AL FL GA LA MS NC SC TX VA
    frequency: common
    plant: {form: irregular, height_ft: [60, 125], spread: 0.38, bare_trunk: 0.6, density: sparse}
    leaf: {bundle: 3, length_in: [8, 18], color: green, details: [drooping, clustered, glossy]}
    fruit: {color: [brown, red-brown], size_in: 8, ratio: 1.8, scales: prickle}
    bark: {type: plated, color: brown, inner: orange, twig: brown}
    account:
      look_for: Pompoms of very long needles on thumb-thick twigs, with silvery white buds and big cones.
      description: Open, grassy forests of this pine once covered some 90 million acres of the South, and only a few percent remain. It depends on frequent ground fires. A seedling spends years looking like a tuft of grass, then shoots up as an unbranched bottlebrush. Red-cockaded woodpeckers dig their nests in old living trunks. Gopher tortoises burrow in the wiregrass below.
      size: Usually 60 to 100 ft tall, occasionally 125 ft, with a trunk about 2 to 2½ ft thick.
      leaves: Bright green, flexible needles 8 to 18 in long, in threes, the longest of any eastern pine.
      flowers: Rose-purple pollen cones up to 3 in long cluster around the bud from February to April.
      fruit: Dull brown or reddish cones 6 to 10 in long, with a short, bent prickle on each scale, dropping soon after the seeds.
      bark: Orange-brown, in papery, layered plates, usually charred near the ground.
      twigs: Few, rough and upturned. The new spring shoots stand like white candles.
      habitat: Sandhills, flatwoods and savannas of the Coastal Plain, and dry mountain ridges in Alabama and Georgia.
    similar:
      Pinus elliottii: Has thinner twigs, rusty buds and needles in twos as well as threes.
      Pinus taeda: Needles and cones are only about half as long.
  - id: 685
    latin: Pinus ponderosa
    name: Ponderosa pine
    other_names: [Western yellow pine, Bull pine, Blackjack pine]
    synonyms: [Pinus scopulorum, Pinus brachyptera, Pinus washoensis]
    states: AZ CA CO ID MT ND NE NM NV OK OR SD TX UT WA WY
    frequency: common
    caution:
      animals: The needles, green or fallen, are poisonous to cattle and make cows lose their calves.
    plant: {form: oval, height_ft: [50, 230], spread: 0.34, bare_trunk: 0.38}
    leaf: {bundle: [3, 2], length_in: [4, 10], color: green, details: clustered}
    fruit: {color: [red-brown, brown], size_in: 4, ratio: 1.4, scales: prickle}
    bark: {type: plated, color: orange, inner: dark-brown, twig: orange, relief: coarse}
    account:
      look_for: Long needles in threes, prickly cones, and orange bark that flakes into jigsaw-puzzle pieces.
      description: The most familiar pine of the West makes sunny, parklike forests from the Black Hills to the Pacific slope. Light fires once swept beneath the thick-barked old trees every few years, and without them the stands have filled with saplings. On a warm day the bark furrows often smell of vanilla.
      size: Commonly 50 to 130 ft tall, reaching 230 ft in California and Oregon, with a trunk 2 to 5 ft thick.
      leaves: Stout, yellowish to dark green needles 4 to 10 in long, in tufts at the branch ends. East of the Continental Divide many are paired.
      flowers: Red-purple to yellow pollen cones about 1 in long shed from April to June.
      fruit: Egg-shaped cones 3 to 6 in long, with prickles that point outward and jab the hand.
      bark: Nearly black for the first century or so, then forming broad yellow-orange plates between dark cracks.
      twigs: Thick and orange-brown, with resin-dotted buds.
      habitat: Dry mountain slopes, plateaus and prairie escarpments, from near sea level in the Northwest to about 9,500 ft in the Southwest.
    similar:
      Pinus jeffreyi: Has bluer needles and cones 5 to 10 in long with inturned prickles.
      Pinus contorta: Needles are paired and under 3 in long, and the bark is thin.
      Pinus arizonica: Needles are thinner and mostly in fives.
  - id: 686
    latin: Pinus pungens
    name: Table Mountain pine
    other_names: [Hickory pine, Prickly pine, Bur pine]
    states: DC GA MD NC NJ PA SC TN VA WV
    frequency: occasional
    plant: {form: flat-topped, height_ft: [20, 65], spread: 0.75, bare_trunk: 0.3, details: crooked}
    leaf: {bundle: [2, 3], length_in: [1.25, 3], color: dark, details: twisted}
    fruit: {color: [tan, brown, gray], size_in: 3, ratio: 1.2, count: 3, scales: hooked, details: lopsided}
    bark: {type: plated, color: dark-brown, inner: red-brown, twig: orange}
    account:
      look_for: Whorls of heavy, stalkless cones armed with thick, hooked spines, on a rugged ridgetop pine.
      description: An Appalachian specialty, this flat-crowned tree frames many overlooks on Skyline Drive and the Blue Ridge Parkway. Its long limbs are remarkably tough. Many cones stay closed until heated, and stands dwindle where fire never comes. It is usually found in small patches with pitch pine, rooted in cracks on ledges too dry for most hardwoods. Trees begin to bear when only about five years old, and red squirrels cut off whole branches to reach the seeds.
      size: Generally 20 to 45 ft tall, sometimes 65 ft, with a trunk 1 to 2 ft thick.
      leaves: Rigid, sharp, twisted needles 1¼ to 3 in long, in twos or occasionally threes.
      flowers: Reddish purple to yellow pollen cones open in April and May.
      fruit: Broadly egg-shaped cones 2 to 4 in long that can cling to the branch for 20 years.
      bark: Dark brown, in loose, irregular plates tinged with red.
      twigs: Stout, orange-brown and hard to snap.
      habitat: Dry, rocky crests and southwest-facing slopes with chestnut oak and mountain laurel, mostly from 1,000 to 4,500 ft.
    similar:
      Pinus virginiana: Cones are smaller and narrower, with thin, straight prickles.
      Pinus rigida: Has longer needles in threes, often sprouting from the trunk.
  - id: 687
    latin: Pinus quadrifolia
    name: Parry pinyon
    other_names: [Four-needle pinyon, Fourleaf pinyon]
    synonyms: [Pinus juarezensis]
    states: CA
    frequency: scarce
    plant: {habit: [tree, shrub], form: pyramidal, height_ft: [15, 45], spread: 0.75, bare_trunk: 0.08, density: dense}
    leaf: {bundle: [4, 5, 3], length_in: [1, 2], color: blue-green, underside: pale, details: banded}
    fruit: {color: [tan, brown], size_in: 2, ratio: 1, scales: thick}
    bark: {type: furrowed, color: red-brown, twig: tan}
    account:
      look_for: A compact, bluish pinyon with short needles that are most often in fours.
      description: Mainly a tree of Baja California, this pine has a few outposts in Riverside and San Diego counties, where it pokes above chamise and redshank. It is densely conical when young and rounds out with age. Where it meets singleleaf pinyon, the needle count can vary on one branch.
      size: Usually 15 to 30 ft tall, rarely 45 ft, branched almost to the ground.
      leaves: Stiff, incurved needles 1 to 2 in long, three to five together, blue-green outside and white inside.
      flowers: Small yellowish pollen cones mature in spring.
      fruit: Nearly round, resinous cones about 2 in long, with large, thin-shelled seeds that have no wings.
      bark: Smooth and gray at first, becoming reddish brown and ridged.
      twigs: Pale orange-brown and minutely downy.
      habitat: Dry, bouldery slopes of the Peninsular Ranges, from about 3,500 to 6,000 ft.
    similar:
      Pinus monophylla: Needles are solitary, thicker and gray-green all around.
  - id: 688
    latin: Pinus radiata
    name: Monterey pine
    other_names: [Radiata pine]
    synonyms: [Pinus insignis]
    states: CA
    frequency: occasional
    rare: true
    plant: {form: round, height_ft: [50, 120], spread: 0.6, bare_trunk: 0.4, density: dense}
    leaf: {bundle: [3, 2], length_in: [3, 6], color: dark, details: glossy}
    fruit: {color: [brown, gray], size_in: 4.5, ratio: 1.45, count: 3, posture: hanging, scales: thick, details: [lopsided, closed]}
    bark: {type: furrowed, color: dark-gray, inner: red-brown, twig: red-brown, relief: coarse}
    account:
      look_for: A dense, rich green seaside pine with lopsided cones swollen into smooth knobs on one side.
      description: Only three native mainland stands exist, at Año Nuevo, the Monterey Peninsula and Cambria, and all suffer from pitch canker. Yet it is among the most planted timber trees in the world, covering millions of acres in New Zealand, Chile and Australia. It has also run wild elsewhere on the California coast.
      size: Commonly 50 to 100 ft tall, up to 120 ft, with a trunk 2 to 4 ft thick.
      leaves: Shiny, slender, flexible needles 3 to 6 in long, usually in threes.
      flowers: Yellow-brown pollen cones shed from January to March.
      fruit: Cones 3 to 6 in long ring the branches for many years, opening in fire or hot weather.
      bark: Dark gray to blackish, with deep, V-shaped furrows.
      twigs: Reddish brown and rough, with resinous buds.
      habitat: Foggy slopes and sandy terraces within a few miles of the ocean, below about 1,000 ft.
    similar:
      Pinus muricata: Needles are paired, and the smaller cones are spiny.
      Pinus attenuata: Has sparse yellow-green foliage and narrow cones with pointed knobs.
  - id: 689
    latin: Pinus remota
    name: Papershell pinyon
    other_names: [Texas pinyon, Remote pinyon]
    synonyms: [Pinus cembroides var. remota]
    states: TX
    frequency: occasional
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 30], spread: 0.9, bare_trunk: 0.12}
    leaf: {bundle: [2, 3], length_in: [1.2, 2.2], color: gray-green}
    fruit: {color: [tan, brown], size_in: 1.25, ratio: 0.9, scales: thick, details: stalked}
    bark: {type: scaly, color: gray, twig: light-gray}
    account:
      look_for: A shrubby pine of hot limestone hills, with short, mostly paired needles and small round cones.
      description: This pinyon grows at lower elevations than any other, on the southwestern Edwards Plateau and in a few ranges west of the Pecos. Needles preserved in ancient woodrat nests show that it covered much of today's Chihuahuan Desert during the last ice age.
      size: Mostly 10 to 20 ft tall, seldom 30 ft.
      leaves: Slender, grayish or yellowish green needles about 1¼ to 2 in long, with some bundles of three.
      flowers: Tiny pale yellow pollen cones open in early spring.
      fruit: Cones 1 to 1½ in long on thin stalks, spreading wide to release wingless seeds with paper-thin shells.
      bark: Gray and thin, growing scaly on the lower trunk.
      twigs: Light gray. The bundle sheaths drop without curling into a full rosette.
      habitat: Rocky slopes and canyon rims with juniper and oak, from about 1,500 to 5,500 ft.
    similar:
      Pinus cembroides: Needles are mostly in threes, and the seed shells are thick and hard.
      Pinus edulis: Has stouter needles and larger cones, and grows farther north and higher.
  - id: 690
    latin: Pinus resinosa
    name: Red pine
    other_names: [Norway pine]
    states: CT IL MA ME MI MN NH NJ NY PA VT WI WV
    frequency: common
    plant: {form: oval, height_ft: [50, 125], spread: 0.38, bare_trunk: 0.5}
    leaf: {bundle: 2, length_in: [4, 7], color: dark, details: [glossy, clustered]}
    fruit: {color: [brown, red-brown], size_in: 2, ratio: 1.2, scales: thick}
    bark: {type: plated, color: red-brown, inner: cinnamon, twig: orange}
    account:
      look_for: Long paired needles that snap cleanly when bent double, on a straight trunk with pinkish red plates.
      description: Minnesota's state tree is a native despite its other name, Norway pine. Natural groves, such as those at Itasca State Park, arose after fires and can stand for 300 years. It is more often seen in the straight rows of plantations, many set out by the Civilian Conservation Corps in the 1930s. The planted Austrian pine has grayer bark and needles that bend without breaking.
      size: Usually 50 to 80 ft tall, reaching 125 ft, with a trunk 1½ to 3 ft thick.
      leaves: Straight, glossy dark green needles 4 to 7 in long, in dense brushes at the ends of the branches.
      flowers: Purple pollen cones cluster at the base of new shoots in May and June.
      fruit: Nearly stalkless, egg-shaped cones about 2 in long, with no prickles at all. They fall the year after ripening.
      bark: Flaky and orange-red high up, in broad, flat, gray and reddish plates below.
      twigs: Stout, rough and orange-brown, in one whorl for each year of growth.
      habitat: Sand plains, gravel ridges, rocky lakeshores and ledges, often with white or jack pine.
    similar:
      Pinus banksiana: Needles are under 2 in long, and the curved cones stay on the tree.
      Pinus strobus: Has soft bluish needles in fives and long cones.
      Pinus rigida: Needles are in threes, and the cones are prickly.
  - id: 691
    latin: Pinus rigida
    name: Pitch pine
    states: CT DC DE GA KY MA MD ME NC NH NJ NY OH PA RI SC TN VA VT WV
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [20, 100], spread: 0.6, bare_trunk: 0.33, details: crooked}
    leaf: {bundle: 3, length_in: [2.5, 6], color: green, details: twisted}
    fruit: {color: [brown, gray], size_in: 2.4, ratio: 1.2, count: 3, scales: prickle}
    bark: {type: plated, color: dark-brown, inner: red-brown, twig: orange, relief: coarse}
    account:
      look_for: A ragged pine with stiff needles in threes, some sprouting in tufts straight from the trunk.
      description: This is the tree of the New Jersey Pine Barrens, Cape Cod and many a dry Appalachian ridge. Buds hidden under its thick bark let it turn green again after a fire has burned off every needle. Where fires are most frequent it forms dwarf forests little taller than a person. Colonists made tar and charcoal from its resinous wood. Scrub oak, huckleberry and lowbush blueberry usually grow beneath its open crown.
      size: Commonly 20 to 60 ft tall, rarely 100 ft, with a trunk 1 to 2 ft thick.
      leaves: Thick, twisted, yellowish green needles 2½ to 6 in long, standing almost at right angles to the twig.
      flowers: Yellow or red-tinged pollen cones shed in April and May.
      fruit: Broad, flat-based cones 1½ to 3½ in long with rigid prickles, often clustered, staying on the limbs for years.
      bark: Dark and rough, in thick, irregular red-brown plates.
      twigs: Stout and orange-brown, with pitch-coated buds, on gnarled branches.
      habitat: Sand plains, dunes, rocky summits and other poor, acid ground, including swamp edges.
    similar:
      Pinus echinata: Needles are soft, straight and mostly paired, and the cones are smaller.
      Pinus serotina: Has needles 6 to 8 in long and rounded cones that stay closed.
      Pinus virginiana: Has shorter needles in twos and thin, flaky bark.
  - id: 692
    latin: Pinus sabiniana
    name: Gray pine
    other_names: [Foothill pine, Ghost pine, California foothill pine]
    states: CA OR
    frequency: common
    plant: {form: vase, height_ft: [40, 90], spread: 0.65, bare_trunk: 0.25, density: sparse, details: crooked}
    leaf: {bundle: 3, length_in: [7, 13], color: gray-green, details: drooping}
    fruit: {color: [brown], size_in: 8, ratio: 1.25, posture: hanging, scales: hooked, details: stalked}
    bark: {type: furrowed, color: dark-gray, inner: red-brown, twig: gray}
    account:
      look_for: A forked, leaning pine with wispy gray foliage so thin that its massive cones show from far away.
      description: With blue oak, this tree rings California's Central Valley, enduring summers hotter and drier than most pines can. It casts almost no shade, and from a distance a stand looks like drifting smoke. Western gray squirrels gnaw the cones apart for their large seeds.
      size: Usually 40 to 70 ft tall, sometimes 90 ft, dividing into several upright stems.
      leaves: Limp, pale gray-green needles 7 to 13 in long, in threes.
      flowers: Yellow pollen cones appear in March and April.
      fruit: Heavy, pitchy, chocolate brown cones 6 to 10 in long on stout stalks, each scale ending in a thick hook. The seeds are longer than their wings.
      bark: Dark gray, with irregular scaly ridges over orange-brown.
      twigs: Rather thin for the needles, with a whitish bloom.
      habitat: Dry foothill woodland, chaparral and serpentine slopes, mostly from 500 to 4,500 ft.
    similar:
      Pinus coulteri: Has one trunk, stiff, darker needles and longer yellow-brown cones.
      Pinus ponderosa: Straight and much greener, with small, light cones.
  - id: 693
    latin: Pinus serotina
    name: Pond pine
    other_names: [Pocosin pine, Marsh pine]
    synonyms: [Pinus rigida subsp. serotina]
    states: AL DE FL GA MD NC NJ SC VA
    frequency: common
    plant: {form: irregular, height_ft: [30, 80], spread: 0.48, bare_trunk: 0.42, details: crooked}
    leaf: {bundle: [3, 4], length_in: [4, 8], color: yellow-green}
    fruit: {color: [tan, gray], size_in: 2.4, ratio: 1.1, count: 2, scales: prickle, details: closed}
    bark: {type: plated, color: dark-brown, inner: red-brown, twig: tan}
    account:
      look_for: A tangled, tufty-trunked pine of wet ground, dotted with closed cones shaped like toy tops.
      description: This crooked pine stands above the evergreen shrub bogs, or pocosins, of the Carolinas. When these dry out and burn, it resprouts along its trunk and limbs while the heat opens years' worth of stored cones. Repeated burns leave old trees lumpy and misshapen, with foliage crowded close to the stem. It is the southern counterpart of pitch pine, and the two blend in Delaware and southern New Jersey. Loblolly bay, sweetbay and fetterbush are its usual companions.
      size: Generally 30 to 70 ft tall, rarely 80 ft, and stunted on deep peat.
      leaves: Slender, flexible needles 4 to 8 in long, in threes or sometimes fours.
      flowers: Yellow-brown pollen cones open in March and April, later than those of neighboring pines.
      fruit: Nearly round cones 2 to 3 in long, with weak prickles that wear away as they weather gray.
      bark: Dark reddish brown, in narrow, scaly rectangles.
      twigs: Numerous, short and crowded, with very resinous buds.
      habitat: Pocosins, Carolina bays, wet flatwoods and swamp borders on the Coastal Plain.
    similar:
      Pinus taeda: Has a clean trunk and longer, sharply prickly cones that open when ripe.
      Pinus rigida: Needles are stiffer and usually under 5 in long.
  - id: 694
    latin: Pinus strobiformis
    name: Southwestern white pine
    other_names: [Mexican white pine, Border white pine]
    synonyms: [Pinus reflexa, Pinus flexilis var. reflexa]
    states: AZ CO NM TX
    frequency: occasional
    plant: {form: tiered, height_ft: [50, 100], spread: 0.48, bare_trunk: 0.28}
    leaf: {bundle: 5, length_in: [2, 4], color: blue-green}
    fruit: {color: [tan, brown], size_in: 7.5, ratio: 2.4, posture: hanging, scales: thick, details: stalked}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: light-gray}
    account:
      look_for: Soft bluish needles in fives, and long cones whose scale tips curl backward.
      description: The white pine of the high southwestern mountains grows straight and tall among Douglas-firs and white firs, seldom in stands of its own. In northern Arizona, northern New Mexico and southern Colorado it interbreeds with limber pine, and many trees there are intermediate.
      size: Usually 50 to 80 ft tall, up to 100 ft, with a trunk 2 to 3 ft thick.
      leaves: Thin needles 2 to 4 in long, white-lined mainly on the inner faces and often faintly toothed near the tip.
      flowers: Pale yellow-brown pollen cones shed in June.
      fruit: Hanging, resinous, yellowish brown cones 6 to 10 in long, with large, almost wingless seeds.
      bark: Silvery and smooth on young trees, turning dark and narrowly ridged.
      twigs: Pliable, pale reddish brown aging to gray.
      habitat: Cool slopes, ridges and canyon heads, from about 6,500 to 10,000 ft.
    similar:
      Pinus flexilis: Has shorter, stiffer needles and shorter cones whose scales do not curl back.
  - id: 695
    latin: Pinus strobus
    name: Eastern white pine
    other_names: [White pine, Northern white pine]
    states: AL CT DC DE GA IA IL IN KY MA MD ME MI MN NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {form: tiered, height_ft: [60, 170], spread: 0.5, bare_trunk: 0.3, details: layered}
    leaf: {bundle: 5, length_in: [2.5, 5], color: blue-green, details: banded}
    fruit: {color: [brown, tan], size_in: 5.5, ratio: 3.4, posture: hanging, scales: thin, details: [stalked, curved]}
    bark: {type: furrowed, color: dark-gray, inner: red-brown, twig: gray-brown}
    account:
      look_for: Soft blue-green needles in bundles of five, on level branches arranged in tiers.
      description: The tallest tree of the Northeast, and the only five-needled pine native to the East. Old trees rise above the surrounding forest with plumelike limbs swept away from the wind. The finest were once reserved as masts for the British navy, and nearly all the rest were logged by 1900. Bald eagles favor it for nesting.
      size: Commonly 60 to 110 ft tall, reaching 170 ft in old groves, with a trunk 2 to 4 ft thick.
      leaves: Thin, flexible needles 2½ to 5 in long, with fine white lines. The older ones turn yellow and drop each fall.
      flowers: Small yellow pollen cones shed in May and June.
      fruit: Slender, gently curved, stalked cones 4 to 8 in long, their thin, unarmed scales tipped with white pitch.
      bark: Smooth and greenish gray on young trunks, becoming dark, with broad ridges and deep furrows.
      twigs: Slender and smooth. One ring of branches is added yearly, so a sapling's age can be counted.
      habitat: Sandy uplands, old fields, lakeshores, ravines and rocky ridges, up to about 4,500 ft in the southern Appalachians.
    similar:
      Pinus resinosa: Has brittle, dark green needles in pairs and reddish, plated bark.
      Pinus rigida: Stiff yellow-green needles are in threes, and the squat cones are prickly.
  - id: 696
    latin: Pinus taeda
    name: Loblolly pine
    other_names: [Oldfield pine, Southern yellow pine]
    states: AL AR DC DE FL GA KY LA MD MS NC NJ OK SC TN TX VA
    frequency: common
    plant: {form: oval, height_ft: [70, 150], spread: 0.42, bare_trunk: 0.55}
    leaf: {bundle: 3, length_in: [4.5, 9], color: green}
    fruit: {color: [brown, gray], size_in: 4, ratio: 1.8, count: 2, scales: prickle}
    bark: {type: plated, color: gray-brown, inner: red-brown, twig: red-brown, relief: coarse}
    account:
      look_for: A tall, clean-trunked pine with hand-length needles in threes and dull, stalkless cones that hurt to squeeze.
      description: The most abundant pine in the South seeded itself across worn-out cotton fields and is now planted by the hundreds of millions each year for lumber and pulp. It grows 2 ft or more a year and sheds its lower limbs early. Its name is an old word for a mudhole, and the biggest trees stand on floodplains, as at Congaree National Park.
      size: Usually 70 to 110 ft tall, exceptionally 150 ft, with a trunk 2 to 4 ft thick.
      leaves: Slender but fairly stiff needles, mostly 6 to 9 in long, green to yellowish green and sometimes slightly twisted.
      flowers: Yellow pollen cones 1 to 1½ in long coat cars and ponds with dust from February to April.
      fruit: Narrowly egg-shaped cones 3 to 6 in long, often paired, with a stout, sharp spine on every scale.
      bark: Blackish and scaly when young, later in thick gray-brown to reddish plates.
      twigs: Thinner than a pencil, with reddish brown buds.
      habitat: Old fields, roadsides, flatwoods, bottomlands and marsh edges of the Coastal Plain and Piedmont.
    similar:
      Pinus echinata: Needles are under 5 in long and often paired, and the cones are half the size.
      Pinus elliottii: Needles come in twos and threes, and the glossy cones are stalked.
      Pinus palustris: Has much longer needles on very thick twigs, with white buds.
  - id: 697
    latin: Pinus torreyana
    name: Torrey pine
    other_names: [Del Mar pine, Soledad pine]
    states: CA
    frequency: scarce
    rare: true
    plant: {form: spreading, height_ft: [20, 60], spread: 1, bare_trunk: 0.25, density: sparse, details: crooked}
    leaf: {bundle: 5, length_in: [7, 12], color: gray-green, details: clustered}
    fruit: {color: [brown], size_in: 5, ratio: 1.1, scales: thick, details: stalked}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: gray}
    account:
      look_for: Very long, stout gray-green needles in fives, on a wind-bent tree above the sea.
      description: The rarest pine in the United States grows wild only on the bluffs around Del Mar, at the north edge of San Diego, and on Santa Rosa Island. Its needles comb moisture from summer fog. Planted trees with water and shelter grow straight and twice as tall.
      size: Wild trees are 20 to 60 ft tall and often as wide.
      leaves: Tough needles 7 to 12 in long, gathered in large, open tufts.
      flowers: Yellow pollen cones 1 in or more long open from January to March.
      fruit: Heavy, rounded, chocolate brown cones 4 to 6 in long, with pyramid-tipped scales. They ripen in three years and release their big seeds gradually.
      bark: Gray-brown to reddish, in broad, scaly ridges.
      twigs: Thick and rough, greenish with a waxy film when new.
      habitat: Eroded sandstone cliffs and ravines in coastal chaparral, below about 500 ft.
    similar:
      Pinus radiata: Often planted nearby, it has shorter, bright green needles in threes.
  - id: 698
    latin: Pinus virginiana
    name: Virginia pine
    other_names: [Scrub pine, Jersey pine]
    states: AL DC DE GA IN KY MD MS NC NJ NY OH PA SC TN VA WV
    frequency: common
    plant: {form: flat-topped, height_ft: [25, 80], spread: 0.58, bare_trunk: 0.35, density: sparse}
    leaf: {bundle: 2, length_in: [1.5, 3], color: yellow-green, details: twisted}
    fruit: {color: [red-brown, gray], size_in: 2.1, ratio: 1.5, count: 2, scales: prickle}
    bark: {type: scaly, color: red-brown, inner: orange, twig: purple, relief: fine}
    account:
      look_for: Short, twisted needles in pairs on a scrubby tree that keeps its dead branch stubs and old cones.
      description: A pioneer of abandoned farmland, road cuts and strip mines in the Piedmont and Appalachian foothills. It comes up in dense thickets on soil too poor for most trees, then gives way to oaks within about a century. Shallow roots and brittle wood leave older stands strewn with windthrown trunks. Even saplings bear cones, and the foliage often yellows in winter.
      size: Usually 25 to 60 ft tall, sometimes 80 ft, with a trunk 1 to 1½ ft thick.
      leaves: Yellowish to grayish green needles 1½ to 3 in long, the two of a pair spreading apart in a spiral.
      flowers: Orange-yellow pollen cones about ½ in long shed from March to May.
      fruit: Egg-shaped cones 1½ to 2¾ in long with needle-thin prickles. Each scale has a dark purplish band inside the tip.
      bark: Thin, in small, shaggy flakes, turning orange-brown on the upper trunk.
      twigs: Slender and smooth, with a purplish, waxy coating in their first year.
      habitat: Old fields, shale barrens, dry bluffs and ridges on clay or sand, mostly below 3,000 ft.
    similar:
      Pinus echinata: Has longer, straight needles and broad bark plates on a clean trunk.
      Pinus pungens: Cones are much heavier, with thick, hooked spines.
      Pinus rigida: Needles are longer and in threes.
