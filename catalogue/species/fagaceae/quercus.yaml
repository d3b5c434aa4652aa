shared:
  leaf: {arrangement: alternate}
  flower: {color: [yellow-green, yellow], type: catkin, posture: hanging}
  fruit: {type: acorn, color: [brown, green]}
species:
  - id: 411
    latin: Quercus acerifolia
    name: Mapleleaf oak
    other_names: [Maple-leaved oak]
    synonyms: [Quercus shumardii var. acerifolia]
    states: AR
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 50], spread: 0.85, stems: 3}
    leaf: {type: [pinnate-lobed, palmate-lobed], persistence: deciduous, length_in: [3, 5.5], outline: round, ratio: 0.9, margin: [coarse, entire], base: flat, stalk: 0.4, lobes: [5, 7], lobe_tip: bristle, sinus: 0.65, color: green, underside: green, autumn: red, details: glossy}
    flower: {size_in: 3}
    fruit: {size_in: 0.7, ratio: 1.3, cup: 0.28}
    bark: {type: furrowed, color: dark-gray, twig: gray-brown}
    account:
      look_for: A scrubby mountaintop oak with bristle-tipped leaves as wide as they are long, shaped much like a sugar maple's.
      description: One of the rarest American oaks, with only several hundred wild plants at four sites in west-central Arkansas. It was discovered on Magazine Mountain in the 1920s and long considered a dwarf variety of Shumard oak.
      size: Often a several-stemmed 10 to 25 ft, rarely a tree of 50 ft.
      leaves: Alternate and 3 to 5½ in long, with 5 to 7 lobes, the middle pair much enlarged and flaring. They are hairless except for tufts beneath, and redden in fall.
      flowers: Thin yellowish catkins hang below the unfolding leaves in April.
      fruit: An egg-shaped acorn up to ¾ in long in a shallow saucer, maturing in its second year.
      bark: Dark gray to almost black, roughening with age.
      twigs: Smooth and grayish brown, with hairless, dull tan buds.
      habitat: Sandstone ledges, cliff rims and stunted open woods on high ridges.
    similar:
      Quercus shumardii: A tall tree with leaves longer than wide and acorns about 1 in long.
      Acer saccharum: Leaves are opposite and have no bristles.
  - id: 412
    latin: Quercus agrifolia
    name: Coast live oak
    other_names: [California live oak, Encina]
    states: CA
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [20, 80], spread: 1.35, bare_trunk: 0.18, density: dense, details: [crooked, massive]}
    leaf: {type: simple, persistence: evergreen, length_in: [0.75, 3], outline: [elliptic, ovate, round], ratio: 1.45, margin: [spiny, toothed, entire], tip: [round, bristle], base: round, stalk: 0.18, color: dark, underside: [green, hairy], details: [glossy, rolled]}
    flower: {size_in: 2.5}
    fruit: {size_in: 1.2, ratio: 2.4, cup: 0.3}
    bark: {type: furrowed, color: gray, twig: gray-brown}
    account:
      look_for: Spiny-edged evergreen leaves cupped like upturned spoons, with tufts of hair in the vein angles beneath.
      description: The dark, billowing oak of California's coastal hills, from Mendocino County to Mexico. Its short trunk divides into huge twisting limbs that may rest on the ground, and sea wind shears exposed trees into shrubby mounds. Thick bark lets it sprout from the branches after fire. Poison oak very often grows in its shade.
      size: Usually 20 to 60 ft tall, up to 80 ft, and often wider than high, with a trunk 2 to 4 ft thick.
      leaves: Alternate, oval, stiff and ¾ to 3 in long, shiny dark green above and paler below, with only four or five pairs of side veins.
      flowers: Yellow-green catkins 2 to 4 in long smother the crown along with bronze new growth from February to April.
      fruit: A slender, sharply conical acorn 1 to 1½ in long in a thin-scaled cup. Unusually for a red oak, it ripens in its first fall.
      bark: Smooth and gray for decades, finally darker, with broad ridges.
      twigs: Slim and downy when new, with small, rounded buds.
      habitat: Valleys, canyons and slopes within about 60 miles of the ocean, mostly below 4,500 ft.
    similar:
      Quercus wislizeni: Leaves are flat and entirely hairless beneath.
      Quercus chrysolepis: Leaves are flat and golden or gray-blue beneath, and the acorn cup is thick.
      Prunus ilicifolia: Leaves are crinkled and hairless, and the fruit is a cherry.
  - id: 413
    latin: Quercus alba
    name: White oak
    other_names: [Eastern white oak, Stave oak]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: tree, form: spreading, height_ft: [60, 110], spread: 1.05, details: massive}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [4, 9], outline: [obovate, elliptic], ratio: 1.7, margin: entire, base: wedge, stalk: 0.09, lobes: [5, 9], lobe_tip: round, sinus: 0.68, color: green, underside: pale, autumn: wine}
    flower: {size_in: 3}
    fruit: {size_in: 0.8, ratio: 1.4, cup: 0.25, details: warty}
    bark: {type: scaly, color: light-gray, twig: red-brown}
    account:
      look_for: Hairless leaves with even, rounded, finger-like lobes, and ash-gray bark that loosens into shingles partway up the trunk.
      description: The grand oak of the East, tall and straight in the forest but immensely broad in a pasture, with level limbs as thick as ordinary trees. It can live more than 400 years. Its watertight wood built ships and still makes barrels, and its acorns are a staple for deer, turkeys and jays.
      size: Usually 60 to 90 ft tall, reaching 110 ft, with a trunk 3 to 4 ft thick.
      leaves: Alternate and 4 to 9 in long, with 5 to 9 shallow or deep lobes and no bristles, whitish beneath. They open silvery pink, turn wine red, and often cling to saplings in winter.
      flowers: Loose yellow-green catkins 2 to 4 in long, in April or May when the leaves are still tiny.
      fruit: A shiny, oblong acorn about ¾ in long, a quarter covered by a knobby cup. It sprouts soon after falling in its first autumn.
      bark: Pale gray, in small blocks near the base and long overlapping plates above.
      twigs: Smooth and red-brown to purplish, with a cluster of small, blunt buds.
      habitat: Upland woods of nearly every kind, growing best on deep, well-drained soil.
    similar:
      Quercus stellata: Leaves are cross-shaped, rough above and hairy beneath.
      Quercus macrocarpa: Leaves are pinched at the middle and broad at the end, and the acorn cup is fringed.
      Quercus bicolor: Leaves are shallowly toothed and felted beneath, and the acorns hang on long stalks.
  - id: 414
    latin: Quercus arizonica
    name: Arizona white oak
    other_names: [Arizona oak]
    states: AZ NM TX
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [15, 60], spread: 1.05, details: crooked}
    leaf: {type: simple, persistence: [evergreen, deciduous], length_in: [1.5, 3.5], outline: [oblong, obovate, elliptic], ratio: 2.1, margin: [entire, toothed, wavy], tip: [round, acute], base: heart, stalk: 0.1, color: blue-green, underside: hairy}
    flower: {size_in: 2.5}
    fruit: {size_in: 0.75, ratio: 1.5, cup: 0.45}
    bark: {type: furrowed, color: light-gray, twig: tan}
    account:
      look_for: Pale, ridged bark and stiff, dull blue-green leaves with a raised net of veins on the fuzzy underside.
      description: Among the largest and most common oaks of the southwestern mountains, with a stout trunk and an irregular crown of twisting limbs. It stays green through winter, then yellows and changes its leaves in late spring. On exposed slopes it may be no more than a big shrub.
      size: Usually 15 to 40 ft tall, reaching 60 ft in canyons, with a trunk up to 3 ft thick.
      leaves: Alternate, oblong and 1½ to 3½ in long, often broadest past the middle, smooth-edged or with a few teeth near the tip. The veins are sunken above.
      flowers: Woolly, yellowish catkins 2 to 3 in long come with the fresh foliage in April and May.
      fruit: A nearly stalkless acorn ½ to 1 in long, up to half enclosed in a bowl of thickened scales.
      bark: Whitish gray and thick, fissured into long, scaly ridges.
      twigs: Felted with yellowish hair during their first season.
      habitat: Oak and pine woodland on foothills and canyon sides, mostly from 4,500 to 7,500 ft.
    similar:
      Quercus grisea: Leaves are smaller and dusty gray, without sunken veins.
      Quercus emoryi: Leaves are glossy and sharply pointed, and the bark is black.
      Quercus oblongifolia: Leaves are hairless, untoothed and rounded at both ends.
  - id: 415
    latin: Quercus arkansana
    name: Arkansas oak
    states: AL AR FL GA LA MS TX
    frequency: scarce
    rare: true
    plant: {habit: tree, form: oval, height_ft: [20, 60], spread: 0.65, details: crooked}
    leaf: {type: [tip-lobed, simple], persistence: deciduous, length_in: [2, 6], outline: [obovate, diamond, wedge], ratio: 1.35, margin: [entire, wavy], tip: [round, bristle], base: wedge, stalk: 0.15, lobes: [3, 3], lobe_tip: [round, bristle], sinus: 0.12, color: yellow-green, underside: [green, hairy]}
    flower: {size_in: 2}
    fruit: {size_in: 0.5, ratio: 1.05, cup: 0.25}
    bark: {type: furrowed, color: dark-gray, twig: gray-brown}
    account:
      look_for: Broad, thin, kite-shaped leaves, barely three-lobed at the end, on a small tree of shady sand slopes.
      description: An overlooked understory oak, scattered in small groves across the Gulf Coastal Plain. It looks halfway between water oak and blackjack oak and was once suspected of being their hybrid, but is now thought an old species in retreat. Many stands have been lost to pine plantations.
      size: Mostly 20 to 40 ft tall, occasionally 60 ft, with a trunk about 1 ft thick.
      leaves: Alternate and 2 to 6 in long, widest near the rounded end, with a few small bristles and tufts of hair in the vein angles beneath.
      flowers: Hairy, yellowish catkins about 2 in long, in late March or April.
      fruit: A roundish acorn about ½ in long, perched in a thin, shallow cup and ripe in two seasons.
      bark: Smooth and gray at first, becoming black and deeply fissured.
      twigs: Slender and gray-downy, with red-brown, nearly hairless buds.
      habitat: Well-drained sandy ravine heads and bluffs above small streams.
    similar:
      Quercus marilandica: Leaves are leathery and rusty beneath, and the acorn cup is deep.
      Quercus nigra: Leaves are narrower and almost stalkless, on hairless twigs.
  - id: 416
    latin: Quercus austrina
    name: Bluff oak
    other_names: [Bastard white oak]
    synonyms: [Quercus durandii var. austrina]
    states: AL FL GA MS NC SC
    frequency: scarce
    plant: {habit: tree, form: oval, height_ft: [40, 85], spread: 0.7}
    leaf: {type: [pinnate-lobed, simple], persistence: deciduous, length_in: [3, 6], outline: [obovate, elliptic], ratio: 2.1, margin: [entire, wavy], tip: round, base: wedge, stalk: 0.05, lobes: [3, 7], lobe_tip: round, sinus: 0.33, color: dark, underside: green, autumn: orange, details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 0.65, ratio: 1.4, cup: 0.4}
    bark: {type: scaly, color: light-gray, twig: dark-brown}
    account:
      look_for: The pale, shaggy trunk of a white oak, but with smaller, unevenly lobed leaves that are green on both sides.
      description: A little-known tree of the Deep South, found singly or in small groups where rivers cut through limy ground. No two of its leaves seem to match, and the two halves of one leaf often differ. It has long been confused with Durand oak.
      size: About 40 to 70 ft tall, sometimes 85 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate, shiny and mostly 3 to 4 in long, tapering to a very short stalk, with 3 to 7 low, rounded, forward-pointing lobes. They are hairless when mature.
      flowers: Sparse yellow-green catkins open with the leaves in March or April.
      fruit: An egg-shaped acorn about ⅝ in long, a third to half covered by a goblet of thin gray scales.
      bark: Whitish gray and flaky, forming broad ridges in old age.
      twigs: Dark brown with corky white pores, ending in pointed chestnut buds.
      habitat: River bluffs, rich hammocks and well-drained terraces of the Coastal Plain.
    similar:
      Quercus alba: Leaves are larger, whitish beneath and regularly lobed, and the cup is warty.
      Quercus sinuata: Sun leaves are silvery-hairy beneath, and the cup is a flat saucer.
  - id: 417
    latin: Quercus berberidifolia
    name: California scrub oak
    other_names: [Scrub oak, Inland scrub oak]
    states: CA
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 15], spread: 1.2, density: dense}
    leaf: {type: simple, persistence: evergreen, length_in: [0.6, 1.25], outline: [oblong, elliptic, round], ratio: 1.55, margin: [spiny, toothed, entire], tip: [round, acute], base: round, stalk: 0.12, color: green, underside: [pale, green], details: glossy}
    flower: {size_in: 1.5}
    fruit: {size_in: 0.9, ratio: 1.5, cup: 0.38, details: warty}
    bark: {type: scaly, color: gray, twig: gray-brown}
    account:
      look_for: A stiff chaparral shrub with small, flat, prickly leaves, shiny above and dull beneath, and plump acorns in knobby cups.
      description: The common scrub oak of California's Coast Ranges and southern foothills, called Quercus dumosa in older books. Chaparral takes its name from the Spanish word for such oaks. It sprouts vigorously after fire and crosses with most other white oaks it meets.
      size: Usually 3 to 10 ft tall, now and then a small tree of 15 ft.
      leaves: Alternate, evergreen and ⅝ to 1¼ in long, with irregular, often spiny teeth. Hairs on the pale underside are too small to see without a lens.
      flowers: Yellowish catkins 1 to 2 in long, from March to May.
      fruit: A barrel-shaped, blunt acorn ½ to 1¼ in long, in a thick cup, ripening the first fall.
      bark: Gray, breaking into thin scales on old stems.
      twigs: Rigid, gray-brown and minutely downy, with round buds.
      habitat: Dry slopes from about 1,000 to 5,000 ft, thickest on those facing north.
    similar:
      Quercus durata: Leaves are cupped, with rolled edges and a dull, hairy upper side.
      Quercus dumosa: Grows near the sea, with curly hairs under the leaf and slender, pointed acorns.
      Quercus wislizeni: Leaves are shiny green on both sides, and the cup scales are thin and flat.
  - id: 418
    latin: Quercus bicolor
    name: Swamp white oak
    states: AL CT DC DE IA IL IN KS KY MA MD ME MI MN MO MS NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: occasional
    plant: {habit: tree, form: round, height_ft: [50, 100], spread: 0.85, details: drooping}
    leaf: {type: [simple, pinnate-lobed], persistence: deciduous, length_in: [3, 7], outline: obovate, ratio: 1.6, margin: [scalloped, coarse], tip: [round, acute], base: wedge, veins: straight, stalk: 0.1, lobes: [9, 15], lobe_tip: round, sinus: 0.25, color: dark, underside: [white-felt, pale, hairy], autumn: tan, details: glossy}
    flower: {size_in: 3.5}
    fruit: {size_in: 1, ratio: 1.35, cup: 0.4, count: 2, details: stalked}
    bark: {type: scaly, color: gray-brown, twig: tan, relief: coarse}
    account:
      look_for: Two-toned leaves, dark above and white-felted below, and paired acorns on stalks much longer than the leafstalks.
      description: A rather unkempt oak of northern lowlands, with drooping lower branches that persist on the trunk and bark that curls from the limbs. A breeze makes the whole crown flash silver. It tolerates compacted soil and is now widely planted in cities, including the grove at the September 11 Memorial in New York.
      size: Usually 50 to 70 ft tall, up to 100 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate and 3 to 7 in long, widest above the middle and wedge-shaped below, with irregular rounded teeth or shallow lobes. They turn yellow-brown.
      flowers: Yellow-green catkins 3 to 4 in long hang from the new growth in May.
      fruit: A light brown acorn about 1 in long in a rough, sometimes slightly fringed cup, on a stalk of 1½ to 4 in.
      bark: Gray-brown, with long, flat ridges on the trunk and ragged, papery sheets on young branches.
      twigs: Light brown and smooth, with short, blunt buds.
      habitat: Swamp margins, stream bottoms and poorly drained flats.
    similar:
      Quercus michauxii: Leaves have more numerous, very regular teeth, and the acorns are nearly stalkless.
      Quercus macrocarpa: Leaves are cut almost to the midrib near the middle, and the cup is heavily fringed.
      Quercus montana: Grows on dry ridges, with hard, deeply furrowed bark.
  - id: 419
    latin: Quercus boyntonii
    name: Boynton oak
    other_names: [Boynton sand post oak, Alabama sandstone oak]
    synonyms: [Quercus stellata var. boyntonii]
    states: AL TX
    frequency: scarce
    rare: true
    plant: {habit: [shrub, tree], form: thicket, height_ft: [3, 20], spread: 1.4, details: crooked}
    leaf: {type: [tip-lobed, pinnate-lobed], persistence: [deciduous, evergreen], length_in: [2, 4], outline: [obovate, oblanceolate, wedge], ratio: 1.9, margin: entire, base: wedge, stalk: 0.1, lobes: [3, 5], lobe_tip: round, sinus: 0.3, color: dark, underside: [hairy, pale, white-felt], details: glossy}
    flower: {size_in: 2}
    fruit: {size_in: 0.55, ratio: 1.3, cup: 0.42}
    bark: {type: scaly, color: gray-brown, twig: tan}
    account:
      look_for: A dwarf oak of sandstone outcrops, with glossy, wedge-shaped leaves that end in three rounded lobes.
      description: This miniature relative of post oak survives in a handful of counties in north-central Alabama, rooted in cracks and thin soil around bare rock. It was also collected in the pinelands of eastern Texas, where searches have failed to find it again.
      size: Commonly 3 to 7 ft tall and sprawling, sometimes a gnarled tree of 20 ft.
      leaves: Alternate and 2 to 4 in long, with 3 or sometimes 5 shallow lobes toward the tip and gray or silvery down beneath. They fall late, and some may last the winter.
      flowers: Small yellowish catkins accompany the new leaves in April.
      fruit: A blunt, light brown acorn about ½ in long, up to half sunk in a gray, downy cup.
      bark: Brownish gray and scaly.
      twigs: Densely coated in tan hair.
      habitat: Sandstone glades and the open pine and oak woods around them; in Texas, deep sand.
    similar:
      Quercus stellata: A larger tree whose five-lobed leaves form a broad cross.
      Quercus margaretta: Twigs are hairless, and the leaves are more deeply lobed.
  - id: 420
    latin: Quercus buckleyi
    name: Texas red oak
    other_names: [Spanish oak, Buckley oak, Texas oak]
    synonyms: [Quercus shumardii var. texana]
    states: OK TX
    frequency: common
    plant: {habit: tree, form: round, height_ft: [20, 50], spread: 0.95, stems: 2}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [2.5, 4.5], outline: [round, elliptic, obovate], ratio: 1.1, margin: [coarse, entire], base: flat, stalk: 0.38, lobes: [5, 9], lobe_tip: bristle, sinus: 0.75, color: green, underside: green, autumn: red, details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 0.7, ratio: 1.4, cup: 0.38}
    bark: {type: furrowed, color: dark-gray, twig: red-brown}
    account:
      look_for: A smallish, often forked oak of limestone hills, with glossy, deeply cut, bristle-tipped leaves.
      description: This tree supplies most of the red in a Hill Country autumn, glowing against dark junipers in late November. It frequently grows with two or more leaning trunks. Older books call it Quercus texana, a name that properly belongs to Nuttall oak. Oak wilt can kill it within weeks.
      size: Usually 20 to 40 ft tall, up to 50 ft, with trunks about 1 ft thick.
      leaves: Alternate, 2½ to 4½ in long and nearly as wide, on slender stalks, with 5 to 9 lobes that broaden outward. The underside is green and almost hairless.
      flowers: Red-tinged yellowish catkins 1½ to 3½ in long, in March and early April.
      fruit: An egg-shaped, often streaked acorn ½ to ¾ in long, a third or more covered by its cup and ripe the second fall.
      bark: Light gray and smooth on limbs, dark and platy toward the base.
      twigs: Thin and reddish or grayish brown, with buds finely hairy at the tip.
      habitat: Limestone ridges, slopes and creek bottoms from the Edwards Plateau north through central Oklahoma.
    similar:
      Quercus shumardii: A taller bottomland tree with larger leaves, bold hair tufts beneath, and a flatter cup.
      Quercus marilandica: Leaves are club-shaped, barely lobed and rusty beneath.
  - id: 421
    latin: Quercus chapmanii
    name: Chapman oak
    other_names: [Chapman's oak, Chapman white oak]
    states: AL FL GA SC
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 30], spread: 0.95}
    leaf: {type: [simple, tip-lobed], persistence: [deciduous, evergreen], length_in: [1.2, 3.5], outline: [obovate, oblanceolate, oblong], ratio: 1.9, margin: [wavy, entire], tip: [round, notched], base: wedge, stalk: 0.04, lobes: [3, 5], lobe_tip: round, sinus: 0.12, color: green, underside: [green, hairy], details: glossy}
    flower: {size_in: 2}
    fruit: {size_in: 0.75, ratio: 1.45, cup: 0.42}
    bark: {type: scaly, color: light-gray, twig: tan}
    account:
      look_for: A scrub oak with pale, flaky bark and shiny, wavy-edged leaves that have neither bristles nor plainly rolled margins.
      description: One of three shrubby oaks that make up most Florida scrub, along with myrtle oak and sand live oak. Its foliage is larger and thinner than theirs and looks tattered by late winter, when it finally drops. Florida scrub-jays bury the acorns in open sand.
      size: Generally 3 to 10 ft tall, reaching 30 ft where fire is kept out.
      leaves: Alternate, nearly stalkless and 1¼ to 3½ in long, widest toward the blunt and sometimes faintly lobed tip, with thin yellowish down beneath.
      flowers: Pale catkins 1 to 3 in long, in late February and March.
      fruit: A stalkless acorn about ¾ in long, set nearly halfway into a gray, downy cup.
      bark: Light gray, in thin, irregular plates.
      twigs: Covered with fine tan hair, with reddish, blunt buds.
      habitat: Sand pine scrub, scrubby flatwoods and old coastal dunes.
    similar:
      Quercus myrtifolia: Leaves are smaller and rounder, with turned-down edges, and the bark is smooth and dark.
      Quercus geminata: Leaves are narrow, strongly rolled under and white-felted beneath.
  - id: 422
    latin: Quercus chrysolepis
    name: Canyon live oak
    other_names: [Goldcup oak, Maul oak, Canyon oak]
    synonyms: [Quercus wilcoxii]
    states: AZ CA NM NV OR
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [12, 100], spread: 1.05, bare_trunk: 0.2, density: dense}
    leaf: {type: simple, persistence: evergreen, length_in: [1, 3], outline: [elliptic, oblong, ovate], ratio: 2, margin: [entire, spiny], tip: [acute, bristle], base: round, stalk: 0.14, color: dark, underside: [rusty, pale], details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 1.25, ratio: 1.45, cup: 0.3, details: [hairy, warty]}
    bark: {type: scaly, color: light-gray, twig: tan, relief: fine}
    account:
      look_for: Flat evergreen leaves, golden or lead-gray beneath, with smooth-edged and spiny ones on the same tree.
      description: The most widely distributed oak in California takes its shape from its site. It is a massive, spreading tree on canyon floors, a leaning cluster of trunks on cliffs, and a dense shrub on high ridges. It cloaks the talus below Yosemite's walls. Pioneers made splitting mauls from the very heavy wood.
      size: Mostly 20 to 60 ft tall, ranging from 12 ft on exposed slopes to 100 ft in shelter.
      leaves: Alternate, leathery, pointed and 1 to 3 in long. The yellow fuzz under young leaves wears away to a dull, waxy blue-gray. Sprouts and low branches are the most holly-like.
      flowers: Tawny, woolly catkins 2 to 3 in long, in April and May or later at height.
      fruit: A broad acorn ¾ to 2 in long in a thick, corky saucer powdered with golden wool, maturing in its second fall.
      bark: Whitish gray and rather thin, with narrow, flaky strips.
      twigs: Slender, flexible and golden-downy in their first year.
      habitat: Steep canyons, rocky slopes and mixed conifer forest, up to about 9,000 ft.
    similar:
      Quercus wislizeni: Leaves are shiny yellow-green beneath, and the narrow acorn has a thin, deep cup.
      Quercus vacciniifolia: A low shrub with smaller, untoothed leaves and a thin cup.
      Quercus palmeri: Twigs are rigid, and the leaves are rounder, crisped and always spiny.
  - id: 423
    latin: Quercus coccinea
    name: Scarlet oak
    states: AL AR CT DC DE GA IL IN KY LA MA MD ME MI MO MS NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: tree, form: round, height_ft: [50, 100], spread: 0.7}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [3, 7], outline: [elliptic, obovate], ratio: 1.2, margin: [coarse, entire], base: flat, stalk: 0.36, lobes: [5, 9], lobe_tip: bristle, sinus: 0.82, color: green, underside: green, autumn: red, details: glossy}
    flower: {size_in: 3.5}
    fruit: {size_in: 0.8, ratio: 1.15, cup: 0.48}
    bark: {type: furrowed, color: dark-gray, twig: red-brown}
    account:
      look_for: Shiny leaves cut by deep C-shaped gaps, and half-covered acorns with fine rings around the tip.
      description: A fast-growing oak of poor, dry ground, with an open, lacy crown. It colors after most trees are bare and can hold its brilliant red well into November. Dead lower branches stay on the trunk for years, and the base is often swollen, both useful marks when the leaves are out of reach.
      size: Usually 50 to 80 ft tall, seldom 100 ft, with a trunk 1½ to 3 ft thick.
      leaves: Alternate, thin and 3 to 7 in long, with 5 to 9 bristle-toothed lobes that nearly close around the spaces between them. They are hairless but for tiny tufts beneath.
      flowers: Slender golden catkins 3 to 4 in long hang among red new leaves in April or May.
      fruit: An acorn ½ to 1 in long in a deep, top-shaped cup of tight, glossy scales, taking two years to mature.
      bark: Dark and roughly ridged low down, with smooth gray streaks higher up.
      twigs: Red-brown, with plump buds frosted by white hair on the upper half.
      habitat: Ridges, upper slopes and sandy or gravelly uplands, to about 5,000 ft in the Appalachians.
    similar:
      Quercus palustris: Grows on wet flats, and has small acorns in thin, shallow saucers.
      Quercus velutina: Buds are woolly all over, and the cup scales form a loose fringe.
      Quercus rubra: Leaves are dull and cut only halfway to the midrib.
  - id: 424
    latin: Quercus cornelius-mulleri
    name: Muller oak
    other_names: [Muller's oak, Desert scrub oak]
    states: CA
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [3, 10], spread: 1.3, density: dense}
    leaf: {type: simple, persistence: evergreen, length_in: [0.6, 1.4], outline: [ovate, oblong, elliptic], ratio: 1.7, margin: [entire, toothed, spiny], tip: [acute, round], base: round, veins: faint, stalk: 0.13, color: gray-green, underside: white-felt}
    flower: {size_in: 1.5}
    fruit: {size_in: 1, ratio: 2, cup: 0.33}
    bark: {type: scaly, color: gray, twig: gray}
    account:
      look_for: A rounded desert-edge shrub with small, two-toned leaves, dull green above and ivory white below.
      description: This oak grows where southern California's mountains drop toward the desert, and is a familiar sight among the boulders of Joshua Tree National Park. It went unrecognized until 1981, when it was named for the oak specialist Cornelius Muller.
      size: About 3 to 10 ft tall, densely branched from the base.
      leaves: Alternate, evergreen, leathery and ⅝ to 1⅜ in long, smooth-edged or sparsely toothed. A yellow midrib stands out against the tight felt of the underside.
      flowers: Short yellow-green catkins, from late February to April.
      fruit: A tapering, dark brown acorn about 1 in long, in a gray, top-shaped cup with only slightly thickened scales.
      bark: Gray and thinly scaly.
      twigs: Stiff and grayish, finely hairy when young.
      habitat: Granitic slopes in pinyon and juniper woodland and dry chaparral, at about 3,000 to 7,000 ft.
    similar:
      Quercus john-tuckeri: Leaves are spinier and grayish on both sides, without white felt.
      Quercus berberidifolia: Leaves are shiny above and merely pale green beneath, and the cup is very warty.
  - id: 425
    latin: Quercus douglasii
    name: Blue oak
    other_names: [Iron oak, Mountain white oak]
    states: CA
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [20, 65], spread: 0.95, details: crooked}
    leaf: {type: [pinnate-lobed, simple], persistence: deciduous, length_in: [1.2, 4], outline: [oblong, obovate, elliptic], ratio: 1.9, margin: [entire, wavy, coarse], tip: round, base: round, stalk: 0.09, lobes: [5, 7], lobe_tip: round, sinus: 0.2, color: blue, underside: [pale, hairy]}
    flower: {size_in: 1.5}
    fruit: {size_in: 1.1, ratio: 1.7, cup: 0.2, details: warty}
    bark: {type: scaly, color: light-gray, twig: gray-brown, relief: fine}
    account:
      look_for: A pale-barked foothill oak whose small, wavy-edged leaves give the crown a hazy blue cast.
      description: Blue oak woodland rings California's Central Valley, the trees standing well apart over grass that is golden for half the year. No other deciduous oak in the state bears such heat and drought; in the worst summers it simply sheds its leaves and waits. Modest-looking trees may be 300 years old, and saplings are scarce on grazed land.
      size: Usually 20 to 50 ft tall, sometimes 65 ft, with a trunk 1 to 2 ft thick. It is shrubby at the edges of its range.
      leaves: Alternate, firm and 1¼ to 4 in long, shallowly lobed or merely wavy, without bristles. Their waxy coat thickens and grows bluer as summer goes on.
      flowers: Greenish yellow catkins 1 to 2 in long emerge with the leaves from March to May.
      fruit: An oval acorn ¾ to 1¼ in long that bulges beyond its small, shallow, finely warty cup.
      bark: Whitish gray and thin, checked into narrow flakes.
      twigs: Brittle and finely downy, with small reddish buds.
      habitat: Hot, rocky slopes of the Sierra foothills and inner Coast Ranges, often with gray pine, mostly below 4,000 ft.
    similar:
      Quercus lobata: Leaves are green and deeply lobed, and the bark is thick and blocky.
      Quercus garryana: Leaves are larger, glossy dark green and deeply lobed.
  - id: 426
    latin: Quercus dumosa
    name: Nuttall's scrub oak
    other_names: [Coastal sage scrub oak, Coastal scrub oak]
    states: CA
    frequency: scarce
    rare: true
    plant: {habit: shrub, form: mound, height_ft: [3, 10], spread: 1.5, density: dense, details: crooked}
    leaf: {type: simple, persistence: evergreen, length_in: [0.4, 1], outline: [elliptic, round, oblong], ratio: 1.35, margin: [spiny, toothed, wavy], tip: [round, acute], base: heart, stalk: 0.12, color: green, underside: hairy, details: glossy}
    flower: {size_in: 1}
    fruit: {size_in: 0.8, ratio: 2.2, cup: 0.3}
    bark: {type: scaly, color: gray, twig: red}
    account:
      look_for: A tangled shrub within sight of the sea, with thin reddish twigs, tiny prickly leaves and slim, pointed acorns.
      description: The name Quercus dumosa once covered nearly all of California's scrub oaks. It now applies only to this rare coastal plant, found in scraps of undeveloped land from Santa Barbara to Baja California. Torrey Pines is a good place to see it.
      size: From 3 to 10 ft tall, often wind-pruned and wider than high.
      leaves: Alternate, evergreen and at most 1 in long, with wavy, irregularly spiny edges. A lens shows erect, curly hairs on the dull underside.
      flowers: Yellowish catkins about 1 in long, between February and April.
      fruit: A narrow acorn about ¾ in long, in a small, reddish, slightly knobby cup.
      bark: Gray, thin and flaky on the oldest stems.
      twigs: Wiry and soon hairless, branching at sharp, wide angles.
      habitat: Sandstone bluffs and mesas in maritime chaparral and sage scrub, mostly below 1,000 ft.
    similar:
      Quercus berberidifolia: Leaves look hairless beneath, and the acorns are stout and blunt.
      Rhamnus crocea: Twigs end in thorns, and the fruit is a red berry.
  - id: 427
    latin: Quercus durata
    name: Leather oak
    states: CA
    frequency: occasional
    plant: {habit: shrub, form: mound, height_ft: [3, 10], spread: 1.35, density: dense}
    leaf: {type: simple, persistence: evergreen, length_in: [0.5, 1.5], outline: [elliptic, oblong], ratio: 1.7, margin: [toothed, spiny, entire], tip: [round, bristle], base: round, stalk: 0.1, color: gray-green, underside: [hairy, rusty], details: rolled}
    flower: {size_in: 1.2}
    fruit: {size_in: 0.8, ratio: 1.3, cup: 0.45, details: warty}
    bark: {type: scaly, color: gray, twig: tan}
    account:
      look_for: Small, dull, dusty-looking leaves that are domed above, with their edges curled under.
      description: A compact evergreen oak that is one of the surest signs of serpentine, the greenish rock whose soil stunts or excludes most plants. It grows there with whiteleaf manzanita, gray pine and cypresses. A form with flatter leaves lives on granitic slopes of the San Gabriel Mountains.
      size: Usually 3 to 6 ft tall, at most about 10 ft.
      leaves: Alternate, thick, hard and ½ to 1½ in long, with tiny star-shaped hairs on both faces, often golden beneath. Short teeth are often hidden by the rolled margin.
      flowers: Fuzzy yellowish catkins about 1 in long, in April and May.
      fruit: A round-ended acorn ⅝ to 1 in long, up to half enclosed by a strongly warty cup.
      bark: Gray and scaly, usually concealed by foliage.
      twigs: Densely woolly, yellowish or gray.
      habitat: Chaparral on serpentine in the Coast Ranges and northern Sierra foothills, from 500 to 5,000 ft.
    similar:
      Quercus berberidifolia: Leaves are flat, and shiny and hairless on top.
      Quercus agrifolia: A tree with larger cupped leaves that are glossy above.
  - id: 428
    latin: Quercus ellipsoidalis
    name: Northern pin oak
    other_names: [Hill's oak, Jack oak]
    states: IA IL IN MI MN MO ND OH WI
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [35, 70], spread: 0.7, bare_trunk: 0.2, details: drooping}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [3, 5], outline: elliptic, ratio: 1.25, margin: [coarse, entire], base: flat, stalk: 0.38, lobes: [5, 7], lobe_tip: bristle, sinus: 0.76, color: green, underside: green, autumn: red, details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 0.65, ratio: 1.55, cup: 0.42}
    bark: {type: furrowed, color: dark-gray, inner: orange, twig: red-brown, relief: fine}
    account:
      look_for: An oak of dry northern sand, with deeply cut, shiny leaves, a skirt of dead branches and narrow, striped acorns.
      description: The scrubby red oak of the upper Midwest's barrens, where it grows with jack pine and sprouts back after every fire. In spite of its name it is closer to scarlet and black oak than to pin oak. Young trees keep their brown leaves until spring. Oak wilt spreads through its joined roots and kills it in patches.
      size: Usually 35 to 60 ft tall, up to 70 ft, with a trunk 1 to 2 ft thick.
      leaves: Alternate and 3 to 5 in long, with 5 or 7 bristle-toothed lobes parted by wide, rounded gaps. They turn deep red to russet.
      flowers: Yellow-green catkins 2 to 3 in long, in May.
      fruit: An elliptical acorn ½ to ¾ in long, a third to half covered by a tapering cup of tight scales, ripe in the second autumn.
      bark: Dark gray-brown and shallowly fissured, orange-tinged within.
      twigs: Reddish brown, with small, angled buds that are downy only toward the tip.
      habitat: Sand plains, gravelly hills and dry oak savannas on acid soil.
    similar:
      Quercus palustris: A tree of wet ground, with round acorns in flat saucers.
      Quercus velutina: Buds are large, angled and gray-woolly, and the cup has a loose fringe.
      Quercus rubra: Leaves are larger, dull and less deeply cut, and the acorns are about 1 in long.
  - id: 429
    latin: Quercus emoryi
    name: Emory oak
    other_names: [Bellota, Blackjack oak]
    states: AZ NM TX
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [15, 60], spread: 0.95, density: dense}
    leaf: {type: simple, persistence: [evergreen, deciduous], length_in: [1, 3.75], outline: [lance, oblong, ovate, obovate], ratio: 2.5, margin: [spiny, entire, toothed], tip: [bristle, acute], base: heart, stalk: 0.1, color: green, underside: green, details: glossy}
    flower: {size_in: 1.5}
    fruit: {color: [brown, black, green], size_in: 0.65, ratio: 1.7, cup: 0.35}
    bark: {type: blocky, color: dark-gray, twig: red-brown, relief: coarse}
    account:
      look_for: Black, checkered bark and glossy, holly-like leaves with a dab of fuzz beneath, at the base of the midrib.
      description: The most abundant oak of the borderland foothills, forming open groves where grassland meets the mountains. Its leaves last through winter, then turn gold and drop in spring as new ones push out. The acorns ripen with the summer rains, months before most others, and draw jays, pigeons, deer and javelinas.
      size: Commonly 15 to 40 ft tall, up to 60 ft along drainages.
      leaves: Alternate, stiff, broadly lance-shaped and 1 to 3¾ in long, shiny green on both sides, with a spine at the tip and usually a few short teeth.
      flowers: Hairy golden catkins 1 to 2 in long, in April.
      fruit: An oblong, thin-shelled acorn ½ to ¾ in long, dark brown to nearly black, falling from June to August.
      bark: Very dark and thick, split into rectangular plates.
      twigs: Slender, rigid and dark reddish.
      habitat: Foothills, canyon floors and grassy slopes on acid soil, at about 3,300 to 7,200 ft.
    similar:
      Quercus arizonica: Bark is pale, and the dull leaves are hairy across the underside.
      Quercus hypoleucoides: Leaves are white-woolly beneath, with rolled edges.
      Quercus turbinella: A shrub with smaller, gray-green, evenly spiny leaves.
  - id: 430
    latin: Quercus engelmannii
    name: Engelmann oak
    other_names: [Mesa oak, Pasadena oak]
    states: CA
    frequency: occasional
    rare: true
    plant: {habit: tree, form: spreading, height_ft: [20, 60], spread: 1.2, density: sparse, details: crooked}
    leaf: {type: simple, persistence: [evergreen, deciduous], length_in: [1, 3], outline: [oblong, elliptic], ratio: 2.3, margin: [entire, wavy, toothed], tip: [round, acute], base: round, stalk: 0.09, color: blue-green, underside: [pale, hairy]}
    flower: {size_in: 2.5}
    fruit: {size_in: 0.8, ratio: 1.55, cup: 0.38, details: warty}
    bark: {type: scaly, color: light-gray, twig: tan}
    account:
      look_for: An open, angular oak of southern California mesas, with flat, oblong, blue-gray leaves that lack spines.
      description: A survivor from a time of summer rains, whose nearest kin live in Arizona and Mexico. Most remaining trees are in San Diego County and on the Santa Rosa Plateau; suburbs have replaced the groves around Pasadena. It holds its leaves until new ones come, unless drought strips it first.
      size: Usually 20 to 40 ft tall, occasionally 60 ft, with a wide crown.
      leaves: Alternate, leathery, usually blunt and 1 to 3 in long, smooth-edged or a little wavy, with a few low teeth on vigorous shoots. The underside may stay thinly fuzzy.
      flowers: Pale yellow-green catkins appear during the change of leaves in March and April.
      fruit: A round-tipped acorn ⅝ to 1 in long, in a gray, somewhat knobby cup.
      bark: Light gray, thick and narrowly furrowed, with scaly ridges.
      twigs: Stiff and tan, velvety during the first year.
      habitat: Grassy tablelands and gentle foothill slopes with deep clay or loam, below about 4,200 ft.
    similar:
      Quercus agrifolia: The crown is dense and dark, with cupped, spiny, glossy leaves.
      Quercus berberidifolia: A shrub with green, toothed leaves about 1 in long.
  - id: 431
    latin: Quercus falcata
    name: Southern red oak
    other_names: [Spanish oak]
    states: AL AR DC DE FL GA IL IN KY LA MD MO MS NC NJ NY OH OK PA SC TN TX VA WV
    frequency: common
    plant: {habit: tree, form: round, height_ft: [60, 100], spread: 0.85}
    leaf: {type: [pinnate-lobed, tip-lobed], persistence: deciduous, length_in: [4, 12], outline: [ovate, obovate, elliptic], ratio: 1.5, margin: [entire, coarse], base: round, stalk: 0.27, lobes: [3, 7], lobe_tip: bristle, sinus: 0.75, color: dark, underside: [rusty, hairy, pale], autumn: brown, details: [glossy, drooping]}
    flower: {size_in: 4}
    fruit: {size_in: 0.5, ratio: 1.1, cup: 0.35}
    bark: {type: furrowed, color: dark-gray, twig: red-brown}
    account:
      look_for: Drooping leaves with a bell-shaped base, a long, narrow, often curved end lobe, and tan or gray felt beneath.
      description: One of the commonest upland oaks of the Piedmont and Coastal Plain, and a favorite shade tree around southern farmhouses. The hanging foliage gives its high, open crown a slightly wilted, two-toned look. Saplings and shaded branches bear quite different leaves, with just three short lobes at the broad tip.
      size: Usually 60 to 80 ft tall, reaching 100 ft, with a trunk 2 to 4 ft thick.
      leaves: Alternate and 4 to 12 in long, with 3 to 7 tapering, sickle-like, bristle-tipped lobes. They are lustrous above and turn a plain brown in fall.
      flowers: Woolly yellowish catkins 3 to 5 in long, from late March to May.
      fruit: A round, orange-brown acorn about ½ in long, a third covered by a thin cup and maturing in two years.
      bark: Dark gray to blackish, with narrow furrows between rough, bumpy ridges.
      twigs: Coated in rusty down when young, with pointed, dark red, hairy buds.
      habitat: Dry sandy or clay uplands, old fields and mixed pine woods, mostly below 2,000 ft.
    similar:
      Quercus pagoda: Leaves have a wedge-shaped base and more numerous, even lobes; it grows in bottomlands.
      Quercus laevis: Leaves taper to a very short stalk and are green beneath.
      Quercus velutina: Leaves have broader lobes with scurf that rubs off, and the acorn cup is deep and fringed.
  - id: 432
    latin: Quercus fusiformis
    name: Texas live oak
    other_names: [Escarpment live oak, Plateau live oak]
    synonyms: [Quercus virginiana var. fusiformis]
    states: OK TX
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [12, 80], spread: 1.35, stems: 3, density: dense, details: crooked}
    leaf: {type: simple, persistence: evergreen, length_in: [1.2, 3.5], outline: [oblong, elliptic, lance, ovate], ratio: 2.6, margin: [entire, toothed], tip: [round, acute], base: round, veins: faint, stalk: 0.08, color: dark, underside: [pale, white-felt], details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 1, ratio: 2.3, cup: 0.3, count: 2, details: stalked}
    bark: {type: blocky, color: dark-gray, twig: gray}
    account:
      look_for: Clumps of leaning, dark-barked trunks with small, leathery evergreen leaves and long, spindle-shaped acorns.
      description: The live oak of inland Texas spreads by root sprouts into groves called mottes, which dot the pastures of the Hill Country. It is smaller than the coastal live oak and hardier to both cold and drought. Old leaves fall in March as the new ones open. Gray tufts of ball moss often line its inner branches.
      size: Usually 20 to 40 ft tall, rarely as much as 80 ft, or a thicket of about 12 ft on thin soil.
      leaves: Alternate, narrowly oblong and 1¼ to 3½ in long, shiny above and gray beneath. Sprout leaves often have a few sharp teeth.
      flowers: Catkins 2 to 3 in long shed clouds of yellow pollen in late March and April.
      fruit: A dark brown acorn about 1 in long, narrowed at both ends, in a tapered cup on a stalk.
      bark: Nearly black, broken into rough, short ridges.
      twigs: Thin, stiff and gray-downy, with tiny round buds.
      habitat: Limestone hills, prairies and sandy savannas, north to the granite Wichita and Quartz mountains of Oklahoma.
    similar:
      Quercus virginiana: A larger tree of the coast, with blunter, barrel-shaped acorns and leaves often widest near the tip.
      Quercus vaseyana: Leaves are toothed and green beneath, and the bark is pale and flaky.
  - id: 433
    latin: Quercus gambelii
    name: Gambel oak
    other_names: [Scrub oak, Rocky Mountain white oak, Oak brush, Utah white oak]
    synonyms: [Quercus utahensis]
    states: AZ CO NM NV OK TX UT WY
    frequency: common
    caution:
      animals: Cattle are poisoned when they feed heavily on the buds and new leaves.
    plant: {habit: [tree, shrub], form: irregular, height_ft: [6, 60], spread: 0.85, stems: 4, details: crooked}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [2.5, 6], outline: [obovate, elliptic], ratio: 1.65, margin: entire, base: wedge, stalk: 0.14, lobes: [5, 11], lobe_tip: round, sinus: 0.65, color: green, underside: [hairy, pale, green], autumn: orange, details: glossy}
    flower: {size_in: 1.3}
    fruit: {size_in: 0.7, ratio: 1.25, cup: 0.38}
    bark: {type: scaly, color: gray, twig: red-brown}
    account:
      look_for: Thickets of crooked gray stems with deeply round-lobed leaves, on Rocky Mountain foothills and plateaus.
      description: By far the most common oak of Colorado and Utah, and the only one in the southwestern mountains with the classic lobed white oak leaf. It spreads underground into clones that cover whole hillsides and rebound quickly from fire. Southward, among ponderosa pines, it becomes a real tree. Bears, turkeys and mule deer depend on its acorns.
      size: Usually 6 to 30 ft tall, reaching 60 ft in Arizona and New Mexico.
      leaves: Alternate, firm and 2½ to 6 in long, with 5 to 11 smooth lobes cut more than halfway to the midrib. They are lustrous above, velvety or nearly smooth beneath, and turn yellow, orange or rusty red.
      flowers: Greenish catkins 1 to 1½ in long open with the late-emerging leaves from April to June.
      fruit: A plump acorn ½ to 1 in long in a bowl-shaped cup, ripe by September of its first year.
      bark: Gray and rough, with shallow, scaly ridges.
      twigs: Reddish brown and lightly hairy, with clustered brown buds.
      habitat: Dry slopes, canyons and open pine forest, mostly from 5,000 to 9,000 ft.
    similar:
      Quercus turbinella: Leaves are small, spiny, gray-green and evergreen.
      Quercus macrocarpa: A Plains tree with a broad, barely lobed leaf end and a fringed acorn cup.
      Acer grandidentatum: Leaves are opposite and lobed like a hand.
  - id: 434
    latin: Quercus garryana
    name: Oregon white oak
    other_names: [Garry oak, Oregon oak, Brewer oak]
    synonyms: [Quercus breweri]
    states: CA OR WA
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [6, 90], spread: 0.95, details: crooked}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [1, 6], outline: [obovate, elliptic], ratio: 1.4, margin: entire, base: round, stalk: 0.15, lobes: [5, 9], lobe_tip: round, sinus: 0.6, color: dark, underside: [hairy, pale], autumn: tan, details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 1.1, ratio: 1.3, cup: 0.22}
    bark: {type: furrowed, color: light-gray, twig: red-brown, relief: fine}
    account:
      look_for: Dark, glossy, leathery leaves with broad rounded lobes, on craggy limbs hung with moss and lichen.
      description: The only oak native to Washington, and the signature tree of Oregon's Willamette Valley. Native peoples kept its savannas open by burning; without fire, Douglas-fir overtops and kills it. Speckled round galls and clumps of mistletoe are frequent. On high, rocky ground in California and southern Oregon it grows as a thicket-forming shrub called Brewer oak.
      size: Trees are 40 to 90 ft tall, with trunks 2 to 3 ft thick; shrub forms are 6 to 15 ft.
      leaves: Alternate and 1 to 6 in long, with 5 to 9 blunt lobes that often touch across the narrow gaps. The underside is paler and downy.
      flowers: Hairy, greenish yellow catkins 1 to 3 in long, from April to June.
      fruit: A fat, round-ended acorn about 1 in long that looks too big for its shallow cup.
      bark: Light gray, with narrow ridges checked into small rectangles.
      twigs: Stout and reddish-hairy, with pointed, densely fuzzy buds up to ½ in long.
      habitat: Valley prairies, dry bluffs and foothills west of the Cascades, through the Columbia Gorge and into California's mountains.
    similar:
      Quercus lobata: Leaves are smaller and dull, and the long, conical acorn has a deep, warty cup.
      Quercus kelloggii: Lobes are pointed and bristle-tipped, and the bark is dark.
      Toxicodendron diversilobum: Poison oak has its rounded, oak-like leaflets in threes; do not touch it.
  - id: 435
    latin: Quercus geminata
    name: Sand live oak
    synonyms: [Quercus virginiana var. geminata]
    states: AL FL GA LA MS NC SC
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [6, 80], spread: 1.15, stems: 2, details: crooked}
    leaf: {type: simple, persistence: evergreen, length_in: [1.2, 3], outline: [elliptic, oblong, lance], ratio: 3, margin: entire, tip: [round, acute], base: wedge, veins: looping, stalk: 0.1, color: dark, underside: [white-felt, hairy], details: [rolled, glossy]}
    flower: {size_in: 2}
    fruit: {size_in: 0.8, ratio: 1.7, cup: 0.35, count: 2, details: stalked}
    bark: {type: blocky, color: gray-brown, twig: tan}
    account:
      look_for: Hard, narrow leaves shaped like overturned boats, with sunken veins above and gray felt beneath.
      description: A smaller, tougher version of live oak that thrives on deep sand and salt wind. Behind beaches it is sculpted into low, slanting thickets; inland it makes domed groves of twisting trunks joined at the root. It leafs out two or three weeks later than live oak growing nearby.
      size: From a 6 ft shrub in burned scrub to a tree of 30 to 50 ft, rarely 80 ft.
      leaves: Alternate, evergreen and 1¼ to 3 in long, untoothed, with edges strongly curled under and a wrinkled, shiny top.
      flowers: Yellowish catkins about 2 in long, in late March and April.
      fruit: Dark brown acorns about ¾ in long, typically in pairs at the end of a stalk.
      bark: Dark gray-brown to blackish and thick, in rough, broken ridges.
      twigs: Tan and closely downy, with minute rounded buds.
      habitat: Coastal dunes, scrub, sandhills and dry hammocks of the lower Coastal Plain.
    similar:
      Quercus virginiana: Leaves are flatter and smooth on top, without sunken veins.
      Quercus myrtifolia: Leaves are rounder, and green and hairless beneath.
      Quercus minima: Stays about knee-high, with flat leaves, the lower ones often toothed.
  - id: 436
    latin: Quercus georgiana
    name: Georgia oak
    other_names: [Stone Mountain oak]
    states: AL GA NC SC
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], form: round, height_ft: [12, 45], spread: 0.9, stems: 2}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [2, 5], outline: [elliptic, obovate], ratio: 1.5, margin: [entire, coarse], base: wedge, stalk: 0.16, lobes: [3, 7], lobe_tip: bristle, sinus: 0.48, color: green, underside: green, autumn: red, details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 0.45, ratio: 1.05, cup: 0.3}
    bark: {type: scaly, color: gray, twig: red}
    account:
      look_for: A small oak at the edge of bare granite, with little, shiny leaves bearing a few bristle-tipped lobes.
      description: First described from Stone Mountain, this oak is confined to rock domes and ridges of the southern Piedmont, nearly all in Georgia and Alabama. It roots in shallow pockets of soil, where drought often kills the top and leaves a cluster of sprouts.
      size: Usually 12 to 30 ft tall, rarely 45 ft.
      leaves: Alternate and 2 to 5 in long, with 3 to 7 forward-pointing lobes and a wedge-shaped base. They are smooth except for small tufts beneath, and turn red to purple.
      flowers: Slim yellow-green catkins 2 to 3 in long, in April.
      fruit: A nearly round acorn up to ½ in long, in a thin saucer, ripening in the second year.
      bark: Gray and smooth when young, later darker and scaly.
      twigs: Deep red and hairless, with small, pointed buds.
      habitat: Granite outcrops and dry, stony knolls, below about 1,700 ft.
    similar:
      Quercus nigra: Leaves are spoon-shaped, and lobed only at the tip if at all.
      Quercus falcata: Leaves are larger and felted with tan hair beneath.
  - id: 437
    latin: Quercus gravesii
    name: Chisos red oak
    other_names: [Graves oak]
    states: TX
    frequency: occasional
    plant: {habit: tree, form: round, height_ft: [20, 45], spread: 0.85}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [2, 5.5], outline: [ovate, elliptic], ratio: 1.5, margin: [entire, coarse], base: wedge, stalk: 0.22, lobes: [3, 7], lobe_tip: bristle, sinus: 0.58, color: dark, underside: green, autumn: red, details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 0.6, ratio: 1.45, cup: 0.4}
    bark: {type: furrowed, color: dark-gray, twig: red-brown}
    account:
      look_for: The one common oak of the Big Bend mountains with thin, sharply lobed, bristle-tipped leaves.
      description: A red oak stranded in the cool heights of the Chisos, Davis and Glass mountains and neighboring Coahuila. Among the gray evergreen oaks and junipers its fresh green stands out in summer, and in November it lights canyons such as Boot and Pine with scarlet and gold.
      size: About 20 to 45 ft tall, with a trunk 1 to 2 ft thick.
      leaves: Alternate, shiny and 2 to 5½ in long, with 3 to 7 pointed lobes, the end one often drawn out. The underside is coppery green and nearly hairless.
      flowers: Loose, reddish yellow catkins, from late March into May.
      fruit: An egg-shaped acorn about ⅝ in long in a top-shaped cup, needing two summers to ripen.
      bark: Blackish, hard and roughly furrowed.
      twigs: Thin and glossy red-brown, with small pointed buds.
      habitat: Moist canyons and north slopes, chiefly from 4,000 to 7,500 ft.
    similar:
      Quercus buckleyi: Grows farther east on limestone, with wider leaves whose lobes flare and carry more bristles.
      Quercus gambelii: Lobes are rounded and have no bristles.
  - id: 438
    latin: Quercus grisea
    name: Gray oak
    other_names: [Shin oak]
    states: AZ CO NM TX
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [6, 50], spread: 1.05, details: crooked}
    leaf: {type: simple, persistence: [evergreen, deciduous], length_in: [0.8, 2.5], outline: [elliptic, ovate, oblong], ratio: 1.8, margin: [entire, toothed], tip: [acute, round], base: round, stalk: 0.14, color: gray-green, underside: hairy}
    flower: {size_in: 1.5}
    fruit: {size_in: 0.6, ratio: 1.45, cup: 0.4}
    bark: {type: furrowed, color: gray, twig: gray}
    account:
      look_for: Small, flat, oval leaves, mostly untoothed, that look dusty gray-green on both sides.
      description: The usual oak of dry mountainsides in western Texas and southern New Mexico, scattered among pinyons and alligator junipers. It is a low scrub on windy slopes and a rugged, round-headed tree in canyons. In a dry winter it may drop its leaves. Hybrids with Gambel oak have wavy, shallow lobes.
      size: Often 6 to 30 ft tall, up to 50 ft where sheltered.
      leaves: Alternate, leathery and ¾ to 2½ in long, with a tiny point at the tip and sometimes a few teeth. Minute star-shaped hairs dot the top and make the underside feel like suede.
      flowers: Woolly yellowish catkins 1 to 2 in long, in April or May.
      fruit: A light brown acorn about ⅝ in long, single or paired on a short stalk.
      bark: Gray, fissured into narrow, shaggy plates.
      twigs: Covered in pale, yellowish gray wool.
      habitat: Rocky slopes and ridges, especially on volcanic soil, from 4,000 to 8,000 ft.
    similar:
      Quercus arizonica: Leaves are larger, with veins sunken above and boldly netted beneath.
      Quercus mohriana: Leaves are shiny dark green above and white beneath; it grows on limestone.
      Quercus turbinella: Every leaf is edged with spine-tipped teeth.
  - id: 439
    latin: Quercus havardii
    name: Shinnery oak
    other_names: [Havard oak, Sand shinnery oak, Shin oak]
    synonyms: [Quercus welshii]
    states: AZ CO KS NM OK TX UT
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [1, 6], spread: 2.3, stems: 14}
    leaf: {type: [pinnate-lobed, simple], persistence: deciduous, length_in: [1, 4], outline: [oblong, elliptic], ratio: 2, margin: [wavy, coarse, scalloped, entire], tip: [round, acute], base: wedge, stalk: 0.08, lobes: [5, 7], lobe_tip: [round, pointed], sinus: 0.35, color: gray-green, underside: hairy, autumn: tan}
    flower: {size_in: 1.2}
    fruit: {size_in: 0.9, ratio: 1.3, cup: 0.42}
    bark: {type: scaly, color: light-gray, twig: brown}
    caution:
      animals: The spring buds and young leaves are well known for poisoning cattle.
    account:
      look_for: A knee-high oak that blankets sand dunes, bearing surprisingly large acorns.
      description: What appears to be a field of seedlings is the top of a huge underground plant, whose buried stems may spread over acres and live for centuries. It holds the sands of the southern High Plains in place and shelters lesser prairie-chickens. Plants of the Four Corners canyon country are probably hybrids.
      size: Mostly 1 to 4 ft tall, sometimes 6 ft; taller clumps are usually hybrids.
      leaves: Alternate, leathery and 1 to 4 in long, with wavy edges or a few blunt teeth or shallow lobes, and dense yellowish gray down beneath.
      flowers: Crowded catkins up to 1½ in long, in April and early May.
      fruit: A chestnut-brown acorn up to 1 in long in a deep bowl, ripe by late summer.
      bark: Light gray and papery-scaly.
      twigs: Brown, with short fuzz that wears away.
      habitat: Deep sand of dunes and rolling plains, with sand sagebrush and bluestem grasses.
    similar:
      Quercus mohriana: Grows on limestone, with mostly unlobed leaves that are white beneath.
      Quercus gambelii: Taller, with greener leaves lobed more than halfway to the midrib.
  - id: 440
    latin: Quercus hemisphaerica
    name: Darlington oak
    other_names: [Sand laurel oak, Upland laurel oak, Laurel oak]
    states: AL AR FL GA LA MS NC SC TX VA
    frequency: common
    plant: {habit: tree, form: round, height_ft: [40, 115], spread: 0.75, density: dense}
    leaf: {type: [simple, tip-lobed], persistence: [evergreen, deciduous], length_in: [1.2, 4.75], outline: [elliptic, lance, oblanceolate], ratio: 3.3, margin: [entire, coarse], tip: [bristle, acute], base: round, veins: faint, stalk: 0.04, lobes: [3, 5], lobe_tip: bristle, sinus: 0.15, color: green, underside: green, details: glossy}
    flower: {size_in: 1.4}
    fruit: {size_in: 0.5, ratio: 1.05, cup: 0.28}
    bark: {type: furrowed, color: dark-gray, twig: red-brown, relief: fine}
    account:
      look_for: Narrow, pointed, glossy leaves, bright green and perfectly hairless beneath, that stay on through most of the winter.
      description: The dry-ground twin of laurel oak, and for a long time lumped with it. It grows fast into a dense, rounded crown, invades pinelands that no longer burn, and lines the streets of many southern towns. Unlike live oak it is short-lived, often hollow by seventy years. The foliage thins gradually and is gone just before the spring flush.
      size: Usually 40 to 70 ft tall, rarely 115 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate, thinly leathery and 1¼ to 4¾ in long, blunt at the base, nearly stalkless and tipped with a small bristle. Seedlings and sprouts may have a few sharp teeth or lobes.
      flowers: Reddish yellow catkins about 1½ in long, in March, some two weeks after laurel oak.
      fruit: A dome-shaped, dark brown acorn about ½ in long in a shallow saucer, maturing the second fall.
      bark: Gray and smooth for years, then darker, with low, flat ridges.
      twigs: Slender, smooth and deep red-brown.
      habitat: Sandy uplands, dry hammocks, old fields and maritime forests of the Coastal Plain.
    similar:
      Quercus laurifolia: Grows in swamps, with blunter leaves, some of them diamond-shaped.
      Quercus virginiana: Leaves are gray-felted beneath, and the acorns are long and stalked.
      Quercus phellos: Leaves are thinner and narrower, and all fall in autumn.
  - id: 441
    latin: Quercus hinckleyi
    name: Hinckley oak
    other_names: [Hinckley's oak]
    states: TX
    frequency: scarce
    rare: true
    plant: {habit: shrub, form: mound, height_ft: [1.5, 5], spread: 1.8, density: dense}
    leaf: {type: simple, persistence: evergreen, length_in: [0.2, 0.6], outline: [round, ovate], ratio: 1.05, margin: spiny, tip: bristle, base: heart, veins: faint, stalk: 0.12, color: blue, underside: pale}
    flower: {size_in: 0.3}
    fruit: {size_in: 0.55, ratio: 1.2, cup: 0.22}
    bark: {type: scaly, color: gray, twig: brown}
    account:
      look_for: A knee-high desert thicket of tiny, blue-gray, holly-like leaves, each smaller than a fingernail.
      description: Ancient pack rat middens show that this dwarf oak was common in the Big Bend region at the end of the last ice age. As the climate dried it shrank to a few patches in Presidio County, which spread mainly by underground stems. It is federally listed as threatened.
      size: Usually 1½ to 3 ft tall, rarely 5 ft.
      leaves: Alternate, evergreen, hairless and waxy, about ½ in long and wide, with two or three long spines on each wavy side.
      flowers: Very short, few-flowered catkins, easily missed, in spring.
      fruit: A solitary, oval acorn about ½ in long in a shallow saucer.
      bark: Thin and gray, slightly scaly at the base.
      twigs: Intricately branched, thin and light brown, sometimes with a waxy film.
      habitat: Arid limestone slopes in Chihuahuan Desert scrub, at about 3,500 to 4,500 ft.
    similar:
      Quercus pungens: Leaves are longer, green and sandpapery.
      Berberis trifoliolata: The spiny blue-gray leaflets come in threes, and the fruit is a red berry.
  - id: 442
    latin: Quercus hypoleucoides
    name: Silverleaf oak
    other_names: [Whiteleaf oak]
    states: AZ NM TX
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 60], spread: 0.7}
    leaf: {type: simple, persistence: evergreen, length_in: [2, 4.5], outline: [lance, elliptic], ratio: 3.8, margin: [entire, spiny], tip: [acute, bristle], base: wedge, veins: looping, stalk: 0.12, color: dark, underside: white-felt, details: [rolled, glossy]}
    flower: {size_in: 3}
    fruit: {size_in: 0.6, ratio: 1.5, cup: 0.35}
    bark: {type: furrowed, color: dark-gray, twig: red-brown}
    account:
      look_for: Narrow, leathery leaves with rolled edges, deep green on top and brilliant woolly white below.
      description: The easiest oak to name in the sky islands of the Mexican border, though without acorns it hardly looks like an oak at all. It makes a trim tree in moist canyons and dense brush on slopes that have burned. New leaves come out velvety and pinkish red.
      size: Commonly 10 to 35 ft tall, reaching 60 ft beside streams.
      leaves: Alternate, evergreen, lance-shaped and 2 to 4½ in long, usually smooth-edged but now and then with a few spiny teeth near the point.
      flowers: Loose, white-hairy catkins about 3 in long, in April and May.
      fruit: An oblong acorn ½ to ¾ in long, a third covered by a silvery-downy cup.
      bark: Blackish, deeply cracked into ridges and plates.
      twigs: Dark red-brown under a coat of pale hair.
      habitat: Pine and oak forest in canyons and on ridges, from about 5,000 to 8,500 ft.
    similar:
      Quercus emoryi: Leaves are flat and shiny green on both sides.
      Quercus rugosa: Leaves are broad and rounded, with yellowish, net-veined undersides.
  - id: 443
    latin: Quercus ilicifolia
    name: Bear oak
    other_names: [Scrub oak]
    states: CT DE MA MD ME NC NH NJ NY PA RI VA VT WV
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [3, 25], spread: 1.3, density: dense, details: crooked}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [2, 4.5], outline: [obovate, elliptic], ratio: 1.5, margin: [entire, coarse], base: wedge, stalk: 0.22, lobes: [3, 7], lobe_tip: bristle, sinus: 0.42, color: dark, underside: [white-felt, hairy], autumn: red-brown}
    flower: {size_in: 3}
    fruit: {size_in: 0.5, ratio: 1.15, cup: 0.48, count: 2}
    bark: {type: smooth, color: dark-gray, twig: gray-brown}
    account:
      look_for: A head-high tangle of stiff branches with small, sharply five-lobed leaves that are whitish felted beneath.
      description: The scrub oak of northeastern pine barrens and bald ridgetops, nearly always in the company of pitch pine and blueberries. Its stems are short-lived, but the massive root crown sprouts after fire for generations. Caterpillars of the barrens buck moth feed on it.
      size: Typically 3 to 10 ft tall, rarely a straggling tree of 25 ft.
      leaves: Alternate, leathery and 2 to 4½ in long, with 3 to 7 short, triangular, bristle-tipped lobes above a wedge-shaped base.
      flowers: Abundant red-tinged golden catkins 2 to 4 in long, with the pink new leaves in May.
      fruit: Striped acorns about ½ in long, half covered by their cups and crowded in pairs along two-year-old wood.
      bark: Dark gray and thin, becoming slightly scaly.
      twigs: Velvety gray when young, with small chestnut buds.
      habitat: Sand plains, rocky summits and shale slopes with dry, acid soil.
    similar:
      Quercus prinoides: Leaves have blunt, even teeth and no bristles.
      Quercus marilandica: Leaves are larger, broadest at the tip and rusty beneath.
  - id: 444
    latin: Quercus imbricaria
    name: Shingle oak
    other_names: [Northern laurel oak]
    states: AL AR DC DE GA IA IL IN KS KY LA MD MI MO MS NC NJ OH OK PA TN VA WV
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [40, 80], spread: 0.8, bare_trunk: 0.22}
    leaf: {type: simple, persistence: deciduous, length_in: [3, 7], outline: [oblong, elliptic, lance], ratio: 3, margin: [entire, wavy], tip: [bristle, acute, round], base: wedge, veins: looping, stalk: 0.1, color: dark, underside: [hairy, pale], autumn: red-brown, details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 0.6, ratio: 1.1, cup: 0.4}
    bark: {type: furrowed, color: gray-brown, twig: brown, relief: fine}
    account:
      look_for: Glossy, oblong leaves with no lobes or teeth, downy beneath and tipped by a single bristle.
      description: A midwestern oak that looks more like a laurel until the acorns are found. French settlers in Illinois split its wood for roofing, which accounts for both its English and Latin names. It is conical in youth, with drooping lower limbs, and stands out in winter because it keeps a full coat of tan leaves. Woody galls often stud the branches.
      size: Usually 40 to 60 ft tall, sometimes 80 ft, with a trunk 1 to 3 ft thick.
      leaves: Alternate, 3 to 7 in long and 1 to 2 in wide, with a yellow midrib and slightly rippled edges. They unfold red and turn russet in fall.
      flowers: Downy yellowish catkins 2 to 3 in long, in late April or May.
      fruit: A nearly round, chestnut-colored acorn about ⅝ in long, a third to half enclosed in a thin bowl and ripe the second year.
      bark: Gray-brown, with shallow fissures between broad, low ridges.
      twigs: Smooth, shiny and olive-brown, with sharp, slightly angled buds.
      habitat: Fencerows, prairie borders, upland woods and stream terraces, most plentiful in the Ohio Valley and Missouri.
    similar:
      Quercus phellos: Leaves are under 1 in wide and usually hairless.
      Nyssa sylvatica: Leaves lack the bristle tip, buds are not clustered, and the fruit is blue and fleshy.
  - id: 445
    latin: Quercus incana
    name: Bluejack oak
    other_names: [Sandjack oak, Upland willow oak, Cinnamon oak]
    synonyms: [Quercus cinerea]
    states: AL AR FL GA LA MS NC OK SC TX VA
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [12, 50], spread: 0.7, density: sparse, details: crooked}
    leaf: {type: simple, persistence: deciduous, length_in: [1.25, 4], outline: [elliptic, oblong, lance], ratio: 3.2, margin: entire, tip: [bristle, acute, round], base: wedge, veins: looping, stalk: 0.07, color: blue-green, underside: [white-felt, hairy]}
    flower: {size_in: 2.5}
    fruit: {size_in: 0.55, ratio: 1.1, cup: 0.33}
    bark: {type: blocky, color: dark-gray, twig: gray-brown, relief: coarse}
    account:
      look_for: A small sandhill oak with narrow, ashy blue-green leaves and black bark broken into squares.
      description: Its smoky foliage is easy to pick out beneath longleaf pines, where it grows with turkey oak on slightly loamier or moister sand. The trunk is short and the branches stiff and crooked. Frequent fire keeps it to a patch of sprouts, while thick bark protects the stems that escape for a few years. Fox squirrels and quail use the regular acorn crops.
      size: Mostly 12 to 35 ft tall, rarely 50 ft, with a trunk about 6 to 12 in thick.
      leaves: Alternate, usually unlobed and 1¼ to 4 in long, with one bristle at the tip and fine white wool beneath. They emerge pink and drop in early winter.
      flowers: Woolly catkins 2 to 3 in long, red at first and then yellow, in March and April.
      fruit: A round, faintly striped acorn about ½ in long, almost stalkless in a shallow bowl, maturing in two years.
      bark: Dark gray to black, thick and deeply checkered.
      twigs: Gray-felted when new, with narrow, pointed, red-brown buds.
      habitat: Dry sandy ridges and open pinelands of the Coastal Plain, west to the post oak belt of Texas.
    similar:
      Quercus phellos: A large lowland tree with bright green leaves, usually hairless beneath.
      Quercus pumila: A running shrub about knee-high, whose acorns ripen in one season.
      Quercus geminata: Leaves are evergreen, strongly rolled under and without a bristle.
  - id: 446
    latin: Quercus john-tuckeri
    name: Tucker oak
    other_names: [Tucker's oak, Desert scrub oak]
    synonyms: [Quercus turbinella subsp. californica]
    states: CA
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 18], spread: 1.1}
    leaf: {type: simple, persistence: evergreen, length_in: [0.5, 1.4], outline: [elliptic, obovate, oblong], ratio: 1.5, margin: [spiny, toothed], tip: [acute, round], base: round, stalk: 0.12, color: gray-green, underside: [pale, hairy]}
    flower: {size_in: 1}
    fruit: {size_in: 1, ratio: 2.1, cup: 0.25}
    bark: {type: scaly, color: light-gray, twig: tan}
    account:
      look_for: A gray, prickly-leaved shrub of California's dry inner ranges, with stalkless, tapering acorns in thin cups.
      description: This is the scrub oak of the rain shadow, from the inner South Coast Ranges over Tejon Pass to the Mojave side of the San Gabriel Mountains. It honors the botanist John Tucker. Where it meets blue oak the two blend into half-evergreen hybrids.
      size: Usually 3 to 12 ft tall, sometimes treelike and 18 ft.
      leaves: Alternate, evergreen, brittle and ½ to 1⅜ in long, with unevenly spaced spiny teeth. They are dull grayish above, and paler and finely hairy beneath.
      flowers: Small yellowish catkins, from February to April.
      fruit: A conical, dark brown acorn ¾ to 1¼ in long, its cup scales flat or barely thickened.
      bark: Pale gray and flaky.
      twigs: Slender, with dense, dingy yellow down.
      habitat: Arid slopes in chaparral and juniper or pinyon woodland, at about 3,000 to 6,500 ft.
    similar:
      Quercus turbinella: Acorns are stalked, and the leaves are evenly spiny with a notched base.
      Quercus cornelius-mulleri: Leaves are white-felted beneath and often untoothed.
      Quercus berberidifolia: Leaves are shiny green above, and the cup is thick and warty.
  - id: 447
    latin: Quercus kelloggii
    name: California black oak
    other_names: [Kellogg oak, Black oak]
    states: CA OR
    frequency: common
    plant: {habit: [tree, shrub], form: vase, height_ft: [15, 100], spread: 0.8}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [3, 8], outline: [obovate, elliptic], ratio: 1.45, margin: [coarse, entire], base: wedge, stalk: 0.26, lobes: [7, 11], lobe_tip: bristle, sinus: 0.62, color: green, underside: [green, hairy], autumn: yellow, details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 1.2, ratio: 1.5, cup: 0.55}
    bark: {type: furrowed, color: dark-gray, twig: red-brown}
    account:
      look_for: The only Pacific Coast oak with large, deeply lobed leaves whose points end in bristles.
      description: A mountain oak with dark, ascending limbs, at home among ponderosa pines and around the meadows of Yosemite Valley. Its leaves open velvety crimson in spring and turn tawny gold in fall. Acorn woodpeckers, bears and deer rely on its crop, and hollow old trunks shelter owls and fishers. It sprouts after fire but dies out under a closing canopy of fir.
      size: Usually 30 to 80 ft tall, up to 100 ft, with a trunk 2 to 4 ft thick. On high or poor ground it stays a 15 ft shrub.
      leaves: Alternate and 3 to 8 in long, with 7 or sometimes up to 11 lobes, each bearing a few coarse teeth. They are shiny above and paler beneath.
      flowers: Hairy, greenish or rosy catkins 1½ to 3 in long, from April to early June.
      fruit: A stout, oblong acorn 1 to 1½ in long, half or more buried in a cup of thin, papery scales, ripening the second fall.
      bark: Smooth and gray in youth, then nearly black, with hard, irregular ridges.
      twigs: Red-brown and mostly smooth, with pointed chestnut buds.
      habitat: Slopes, benches and valleys in mixed conifer forest, mostly from 2,000 to 8,000 ft and lower in Oregon.
    similar:
      Quercus garryana: Lobes are rounded, the bark is pale, and the cup is shallow.
      Acer macrophyllum: Leaves are opposite, with lobes that spread like fingers.
  - id: 448
    latin: Quercus laceyi
    name: Lacey oak
    other_names: [Texas blue oak, Smoky oak, Canyon oak]
    synonyms: [Quercus glaucoides]
    states: TX
    frequency: occasional
    plant: {habit: tree, form: round, height_ft: [18, 50], spread: 0.95}
    leaf: {type: [pinnate-lobed, simple], persistence: deciduous, length_in: [1.5, 4.5], outline: [obovate, oblong, elliptic], ratio: 1.8, margin: [entire, wavy], tip: [round, notched], base: wedge, stalk: 0.1, lobes: [3, 9], lobe_tip: round, sinus: 0.2, color: blue-green, underside: pale, autumn: tan}
    flower: {size_in: 2}
    fruit: {size_in: 0.65, ratio: 1.3, cup: 0.3}
    bark: {type: scaly, color: light-gray, twig: red-brown}
    account:
      look_for: A small Hill Country oak with smooth, smoky blue-green leaves that are wavy or shallowly lobed.
      description: In the United States this tidy, round-crowned tree grows wild only on the southern and western Edwards Plateau. Its foliage opens peach pink, matures to a chalky blue, and returns to peach or gold in autumn. It is named for Howard Lacey, a rancher and naturalist near Kerrville.
      size: Usually 18 to 35 ft tall, up to 50 ft on canyon floors.
      leaves: Alternate, oblong and 1½ to 4½ in long, blunt and hairless, with a few low, rounded lobes or none. Shade leaves can be deeply lobed.
      flowers: Sparse yellowish catkins about 2 in long, in March and April.
      fruit: A barrel-shaped acorn ½ to ¾ in long, often flattened at both ends, in a saucer-like cup.
      bark: Light gray, with shallow furrows and papery scales.
      twigs: Reddish and soon smooth, graying in the second year.
      habitat: Rocky limestone canyons, bluffs and hilltops, at about 1,200 to 2,500 ft.
    similar:
      Quercus sinuata: Leaves are shiny green above and finely felted beneath.
      Quercus stellata: Leaves are rough, dark green and cross-shaped.
  - id: 449
    latin: Quercus laevis
    name: Turkey oak
    other_names: [American turkey oak, Catesby oak]
    synonyms: [Quercus catesbaei]
    states: AL FL GA LA MS NC SC VA
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [20, 60], spread: 0.65, density: sparse, details: crooked}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [4, 9], outline: [obovate, ovate, elliptic], ratio: 1.25, margin: [entire, coarse], base: wedge, stalk: 0.08, lobes: [3, 7], lobe_tip: bristle, sinus: 0.84, color: yellow-green, underside: green, autumn: red, details: glossy}
    flower: {size_in: 4}
    fruit: {size_in: 0.95, ratio: 1.2, cup: 0.4}
    bark: {type: blocky, color: dark-gray, inner: red-brown, twig: red-brown, relief: coarse}
    account:
      look_for: Stiff, shiny leaves with long, narrow lobes like a turkey's toes, tapering to a very short, twisted stalk.
      description: The characteristic small oak of longleaf pine sandhills, thriving on sand too dry for almost any other hardwood. Saplings turn their leaves on edge, which spares them the noon sun and the glare from the white ground. Where the pines were cut and fire stopped, it has taken over as open, scrubby barrens.
      size: Usually 20 to 40 ft tall, seldom 60 ft, with a trunk about 1 ft thick.
      leaves: Alternate and 4 to 9 in long, with 3 to 7 curving, bristle-tipped lobes. The underside is green, with rusty tufts in the vein angles. They turn red late in fall, then hang on brown.
      flowers: Hairy, reddish yellow catkins 3 to 5 in long, in March or April.
      fruit: A broad acorn about 1 in long, in a top-shaped cup whose upper scales roll inward over the rim.
      bark: Thick, dark gray and deeply broken into rough blocks.
      twigs: Stout and dark red, with long, narrow, rusty-haired buds.
      habitat: Deep, sterile sand ridges of the Coastal Plain, with wiregrass.
    similar:
      Quercus falcata: Leaves are long-stalked, rounded at the base and felted beneath.
      Quercus marilandica: Leaves are broad and only shallowly lobed at the end.
  - id: 450
    latin: Quercus laurifolia
    name: Laurel oak
    other_names: [Swamp laurel oak, Diamondleaf oak]
    synonyms: [Quercus obtusa]
    states: AL AR FL GA LA MD MS NC SC TX VA
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [50, 100], spread: 0.75, density: dense, details: buttressed}
    leaf: {type: simple, persistence: [deciduous, evergreen], length_in: [2, 5], outline: [oblanceolate, diamond, elliptic], ratio: 2.7, margin: entire, tip: [round, acute, bristle], base: wedge, veins: looping, stalk: 0.04, color: green, underside: green, details: glossy}
    flower: {size_in: 1.6}
    fruit: {color: [brown, black, green], size_in: 0.6, ratio: 1.05, cup: 0.33}
    bark: {type: furrowed, color: dark-gray, twig: red-brown}
    account:
      look_for: A swamp oak with smooth-edged, blunt, shiny leaves, many of them widened at the middle into a long diamond.
      description: A tall, full-crowned tree of southern wetlands, often flared at the base where water stands in winter. It is nearly evergreen in Florida, while farther north it sheds by degrees from December on, the lower and inner branches last. It grows quickly and bears heavy, dependable acorn crops for deer, wood ducks and turkeys.
      size: Usually 50 to 80 ft tall, reaching 100 ft, with a trunk 2 to 4 ft thick.
      leaves: Alternate, thin and 2 to 5 in long, with a yellow midrib and a tapered base. Both sides are green, with at most small tufts of hair beneath. Vigorous shoots often bear a few lobed leaves.
      flowers: Yellow-green catkins 1 to 2 in long, in February or March as the last old leaves drop.
      fruit: A roundish, blackish brown acorn about ⅝ in long, a quarter to half covered by its cup and ripe in the second autumn.
      bark: Dark brown to blackish, developing broad, flat ridges with age.
      twigs: Thin, hairless and red-brown, with small, sharp buds.
      habitat: Floodplains of blackwater rivers, swamp margins and wet hammocks on the Coastal Plain.
    similar:
      Quercus hemisphaerica: Grows on dry sand, with narrower, thicker leaves that end in a sharp point.
      Quercus nigra: Leaves are widest at the very end, like a spatula.
      Quercus phellos: Leaves are much narrower, bristle-tipped and shed in fall.
  - id: 451
    latin: Quercus lobata
    name: Valley oak
    other_names: [California white oak, Roble]
    states: CA
    frequency: common
    plant: {habit: tree, form: spreading, height_ft: [40, 115], spread: 1.1, details: [massive, drooping, crooked]}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [2, 4], outline: obovate, ratio: 1.6, margin: entire, base: wedge, stalk: 0.11, lobes: [7, 11], lobe_tip: round, sinus: 0.66, color: dark, underside: [hairy, pale], autumn: tan}
    flower: {size_in: 2}
    fruit: {size_in: 1.7, ratio: 2.6, cup: 0.27, details: warty}
    bark: {type: blocky, color: gray, twig: gray-brown, relief: coarse}
    account:
      look_for: A huge lowland oak with checkered bark, trailing outer branches and small, deeply round-lobed leaves.
      description: Often called the largest North American oak, it stands alone in California's fields with great zigzag limbs arching out and weeping almost to the ground. It needs deep soil and groundwater within reach, so farms and towns have displaced most of its former forests. Apple-sized wasp galls hang conspicuously on the bare winter branches.
      size: Usually 40 to 90 ft tall, up to 115 ft, with a trunk 3 to 7 ft thick.
      leaves: Alternate and 2 to 4 in long, with 7 to 11 blunt lobes, dull dark green above and pale and softly downy beneath.
      flowers: Yellowish catkins 1 to 3 in long dangle among the new leaves in March and April.
      fruit: A glossy, bullet-shaped acorn 1¼ to 2¼ in long, in a deep, heavily warted cup, dropping in October.
      bark: Gray and very thick, cracked into blocks like alligator hide.
      twigs: Slender and grayish, finely hairy at first, long and hanging on old trees.
      habitat: Valley floors, river terraces and gentle foothills away from coastal fog, mostly below 2,500 ft.
    similar:
      Quercus douglasii: Leaves are bluish and only shallowly lobed, and the bark is thin.
      Quercus garryana: Leaves are larger and glossy, and the short, round acorn has a shallow cup.
      Toxicodendron diversilobum: Poison oak can pass for an oak seedling but has three leaflets to a stalk; do not touch it.
  - id: 452
    latin: Quercus lyrata
    name: Overcup oak
    other_names: [Swamp post oak, Water white oak]
    states: AL AR DE FL GA IL IN KY LA MD MO MS NC NJ OK SC TN TX VA
    frequency: occasional
    plant: {habit: tree, form: round, height_ft: [50, 100], spread: 0.75, details: crooked}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [4, 10], outline: [obovate, oblong], ratio: 2, margin: entire, base: wedge, stalk: 0.09, lobes: [5, 9], lobe_tip: [round, pointed], sinus: 0.62, color: dark, underside: [pale, hairy, green], autumn: tan}
    flower: {size_in: 3.5}
    fruit: {size_in: 0.85, ratio: 0.9, cup: 0.88, details: warty}
    bark: {type: scaly, color: gray-brown, twig: gray-brown}
    account:
      look_for: A round acorn almost completely sealed inside its rough cup.
      description: This slow-growing white oak endures longer flooding than nearly any other, and occupies the low, sticky clay of southern backswamps with water hickory. Its acorns float in their corky cups and are left in windrows when the water falls. It waits until late spring to leaf out, and often has a short trunk and crooked, drooping branches.
      size: Usually 50 to 80 ft tall, seldom 100 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate, rather narrow and 4 to 10 in long, with 5 to 9 irregular, bristleless lobes. Wide gaps separate the small, triangular lower lobes from the squarish upper pair. The underside is often whitish with fine down.
      flowers: Slender yellow catkins 3 to 4 in long, in April or May.
      fruit: Up to 1 in long and usually a little wider, with only the tip of the nut showing. It ripens in one season.
      bark: Gray to brownish, in thick, scaly plates that sometimes spiral around the trunk.
      twigs: Grayish and soon hairless, with small, round, chestnut buds.
      habitat: Sloughs, swamp borders and poorly drained river bottoms.
    similar:
      Quercus macrocarpa: The larger acorn's cup has a shaggy fringe, and the twigs are often corky.
      Quercus alba: Lobes are even and finger-like, and the cup covers only a quarter of the acorn.
      Quercus similis: Twigs are hairy, and the cup covers no more than half the acorn.
  - id: 453
    latin: Quercus macrocarpa
    name: Bur oak
    other_names: [Burr oak, Mossycup oak]
    states: AL AR CT DC DE IA IL IN KS KY LA MA MD ME MI MN MO MS MT ND NE NH NJ NY OH OK PA RI SD TN TX VA VT WI WV WY
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [10, 110], spread: 1, details: [massive, crooked]}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [4, 12], outline: obovate, ratio: 1.75, margin: [entire, scalloped], base: wedge, stalk: 0.11, lobes: [5, 9], lobe_tip: round, sinus: 0.76, color: dark, underside: [pale, hairy, white-felt], autumn: tan, details: glossy}
    flower: {size_in: 3.5}
    fruit: {size_in: 1.4, ratio: 1.05, cup: 0.68, details: [fringed, warty]}
    bark: {type: furrowed, color: gray-brown, twig: tan, relief: coarse}
    account:
      look_for: Big acorns in deep, shaggy-fringed cups, and fiddle-shaped leaves pinched almost to the midrib at the waist.
      description: The oak of the prairie border, reaching farther north and west than any other eastern species. Corky bark let it survive the grass fires that killed its rivals, so that it stood in open groves which settlers called oak openings. It is a rugged giant in river bottoms and a stunted scrub on the northern Plains.
      size: Usually 50 to 80 ft tall, ranging from a 10 ft shrub on dry bluffs to 110 ft, with a trunk up to 5 ft thick.
      leaves: Alternate and 4 to 12 in long, with 5 to 9 rounded lobes, the end one a broad, wavy-edged fan. The underside is pale and finely downy.
      flowers: Yellow-green catkins 3 to 5 in long, from April in Texas to June in the Dakotas.
      fruit: From ¾ in long in the North to 2 in in the South, half or more enclosed, and ripe the first fall.
      bark: Gray-brown, with deep furrows and heavy vertical ridges.
      twigs: Stout and yellowish brown, commonly growing corky wings.
      habitat: Savannas, bottomlands, prairie ravines and limestone uplands.
    similar:
      Quercus bicolor: Leaves lack the deep waist, and the acorns hang on long stalks.
      Quercus lyrata: The cup nearly closes over the nut and has no fringe.
      Quercus alba: Leaves are hairless and evenly lobed, and the bark is pale and flaky.
  - id: 454
    latin: Quercus margaretta
    name: Sand post oak
    other_names: [Dwarf post oak, Scrubby post oak, Runner oak]
    synonyms: [Quercus margarettae, Quercus margarettiae, Quercus stellata var. margaretta]
    states: AL AR FL GA LA MO MS NC OK SC TN TX VA
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [4, 50], spread: 0.8, details: crooked}
    leaf: {type: [pinnate-lobed, tip-lobed], persistence: deciduous, length_in: [1.5, 5.5], outline: obovate, ratio: 1.6, margin: entire, base: wedge, stalk: 0.08, lobes: [3, 5], lobe_tip: round, sinus: 0.5, color: green, underside: [hairy, pale], autumn: brown, details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 0.7, ratio: 1.4, cup: 0.45}
    bark: {type: scaly, color: light-gray, twig: red-brown}
    account:
      look_for: A scrubby sandhill oak with small, bluntly lobed leaves, velvety beneath, on thin, hairless twigs.
      description: This looks like a half-sized post oak whose leaves never quite form a cross. It sends up stems from underground runners, making little groves among longleaf pine, turkey oak and bluejack oak. Of the common deciduous scrub oaks on southern sand it is the only one with pale bark and no bristles on the leaves. Its dead foliage often hangs on into winter.
      size: Usually 10 to 30 ft tall, at most about 50 ft, with a trunk under 1 ft thick. Thickets may stay only 4 to 6 ft high.
      leaves: Alternate and 1½ to 5½ in long, with 3 to 5 rounded lobes set mostly beyond the middle and angled forward.
      flowers: Yellowish catkins 2 to 3 in long, from late March through April.
      fruit: A light brown, egg-shaped acorn about ¾ in long, nearly half covered by a gray cup and ripe in its first fall.
      bark: Light gray, with shallow furrows and loose scales.
      twigs: Smooth and reddish to gray, with pointed, red-brown buds.
      habitat: Deep, dry sands of the Coastal Plain, and sandy belts inland to central Texas and Oklahoma.
    similar:
      Quercus stellata: Twigs are stout and densely hairy, and the larger leaves have squared side lobes.
      Quercus chapmanii: Leaves are merely wavy or faintly lobed, on downy twigs.
  - id: 455
    latin: Quercus marilandica
    name: Blackjack oak
    other_names: [Blackjack, Barren oak]
    states: AL AR DC DE FL GA IA IL IN KS KY LA MD MO MS NC NE NJ NY OH OK PA SC TN TX VA WV
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [15, 50], spread: 0.8, bare_trunk: 0.2, details: [crooked, drooping]}
    leaf: {type: [tip-lobed, pinnate-lobed, simple], persistence: deciduous, length_in: [3, 8], outline: [wedge, obovate], ratio: 1.15, margin: [entire, wavy], tip: [round, bristle], base: round, stalk: 0.09, lobes: [3, 5], lobe_tip: [bristle, round], sinus: 0.18, color: dark, underside: [rusty, hairy], autumn: red-brown, details: glossy}
    flower: {size_in: 3}
    fruit: {size_in: 0.7, ratio: 1.3, cup: 0.5}
    bark: {type: blocky, color: dark-gray, twig: gray-brown, relief: coarse}
    account:
      look_for: Leathery leaves shaped like a duck's foot, glossy above and rusty beneath, on a small, black-barked tree.
      description: A gnarled oak of the worst soils, bristling with stiff dead branches that it never seems to shed. Farmers took it as a sign of land not worth clearing. With post oak it forms the Cross Timbers, a belt of low, tough woodland along the edge of the southern Plains, where its leaves run smaller.
      size: Usually 15 to 35 ft tall, rarely 50 ft, with a trunk about 1 ft thick.
      leaves: Alternate and 3 to 8 in long, flaring from a narrow, rounded base to a broad end with 3 or sometimes 5 shallow lobes. The bristles may wear off. Dead leaves often hang on through winter.
      flowers: Hairy, tawny catkins 2 to 4 in long, from March to May.
      fruit: An oblong acorn about ¾ in long with a stout point, half covered by a thick cup of loose, downy scales. It takes two years.
      bark: Nearly black, broken into rough, square blocks.
      twigs: Thick and scurfy, with long, angled, rusty-haired buds.
      habitat: Dry ridges, barrens, glades and sterile sand or clay flats.
    similar:
      Quercus nigra: Leaves are smaller, thinner and green beneath, with a long-tapered base.
      Quercus stellata: Bark is gray, and the cross-shaped leaves have no bristles.
      Quercus falcata: Its three-lobed leaves are long-stalked and more deeply cut.
  - id: 456
    latin: Quercus michauxii
    name: Swamp chestnut oak
    other_names: [Basket oak, Cow oak]
    synonyms: [Quercus prinus]
    states: AL AR DC DE FL GA IL IN KY LA MD MO MS NC NJ OK PA SC TN TX VA
    frequency: occasional
    plant: {habit: tree, form: oval, height_ft: [60, 120], spread: 0.68, bare_trunk: 0.4}
    leaf: {type: [simple, pinnate-lobed], persistence: deciduous, length_in: [4, 11], outline: obovate, ratio: 1.6, margin: [scalloped, coarse], tip: [acute, round], base: wedge, veins: straight, stalk: 0.1, lobes: [17, 31], lobe_tip: round, sinus: 0.12, color: dark, underside: [hairy, pale], autumn: red-brown}
    flower: {size_in: 3}
    fruit: {size_in: 1.3, ratio: 1.3, cup: 0.4}
    bark: {type: scaly, color: light-gray, twig: red-brown}
    account:
      look_for: A pale, flaky-barked bottomland oak with broad leaves evenly edged in many rounded teeth.
      description: One of the stateliest trees of southern river bottoms, with a long, clear trunk and a compact crown. Its wood splits into thin, tough ribbons that were woven into cotton baskets, and free-ranging cattle sought the big acorns, which explains its two country names. It often colors a good dark red in late fall.
      size: Usually 60 to 90 ft tall, reaching 120 ft, with a trunk 2 to 4 ft thick.
      leaves: Alternate and 4 to 11 in long, widest beyond the middle, with about 9 to 16 teeth on each side and a grayish, velvety underside. A straight side vein runs out to each tooth.
      flowers: Yellow-green catkins 2 to 4 in long, in April or early May.
      fruit: A lustrous acorn 1 to 1½ in long, nearly stalkless, in a thick bowl of separate, wedge-shaped scales.
      bark: Silvery gray, in thin, loose, shaggy plates.
      twigs: Fairly stout and red-brown, with pointed buds about ¼ in long.
      habitat: Loamy ridges and terraces in floodplains that are covered only briefly, often with cherrybark oak.
    similar:
      Quercus montana: Grows on dry ridges, and has dark, hard, deeply furrowed bark.
      Quercus bicolor: Leaf teeth are fewer and irregular, and the acorns are long-stalked.
      Quercus muehlenbergii: Leaves are narrower with sharper teeth, and the acorns are half the size.
  - id: 457
    latin: Quercus minima
    name: Dwarf live oak
    synonyms: [Quercus virginiana var. minima]
    states: AL FL GA LA MS NC SC
    frequency: occasional
    plant: {habit: shrub, form: thicket, height_ft: [0.7, 6], spread: 2, stems: 12}
    leaf: {type: [simple, pinnate-lobed], persistence: evergreen, length_in: [1, 4.5], outline: [obovate, oblanceolate, oblong, lance], ratio: 2.3, margin: [entire, toothed, spiny], tip: [round, acute], base: wedge, stalk: 0.04, lobes: [3, 7], lobe_tip: pointed, sinus: 0.2, color: dark, underside: [pale, hairy], details: glossy}
    flower: {size_in: 2}
    fruit: {size_in: 0.7, ratio: 1.7, cup: 0.42, count: 2, details: stalked}
    bark: {type: smooth, color: gray-brown, twig: tan}
    account:
      look_for: Shin-high evergreen oak shoots in pine flatwoods, with toothed lower leaves, smooth upper ones and full-sized acorns.
      description: A live oak that keeps its trunk underground. Its buried runners send up carpets of short, mostly unbranched stems, which burn off in each fire and are fruiting again within a year or two. Without acorns it is hard to tell from the root sprouts of its tree-sized relatives.
      size: From 8 in to 3 ft tall, rarely 6 ft, in patches many yards wide.
      leaves: Alternate, stiff, flat and 1 to 4½ in long, glossy above, with a very fine whitish coat beneath.
      flowers: Yellowish catkins up to 3 in long, in March and April.
      fruit: A narrow, dark brown acorn about ¾ in long, in a goblet-shaped cup on a stalk.
      bark: Smooth and brownish gray on pencil-thick stems.
      twigs: Light brown and minutely downy, with tiny globular buds.
      habitat: Sandy, often-burned pinelands and dry prairies near the coast, among saw palmetto and wiregrass.
    similar:
      Quercus pumila: Leaves are never toothed and end in a bristle, and the round acorns are stalkless.
      Quercus geminata: Taller, with deeply veined leaves that are rolled under.
  - id: 458
    latin: Quercus mohriana
    name: Mohr oak
    other_names: [Mohr shin oak, Limestone shin oak]
    states: NM OK TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: thicket, height_ft: [2, 20], spread: 1.5}
    leaf: {type: simple, persistence: [evergreen, deciduous], length_in: [1, 3], outline: [oblong, elliptic], ratio: 2, margin: [entire, wavy, toothed], tip: [round, acute], base: round, stalk: 0.09, color: dark, underside: white-felt, details: glossy}
    flower: {color: [yellow-green, yellow, red], size_in: 1.2}
    fruit: {size_in: 0.5, ratio: 1.35, cup: 0.48}
    bark: {type: furrowed, color: gray, twig: light-gray, relief: fine}
    account:
      look_for: A thicket-forming oak of limestone breaks, with oblong leaves that are dark and shiny above and white-woolly below.
      description: One of several low western Texas oaks known as shin oak, this one keeps strictly to limy rock. It spreads by underground stems along mesa rims and caprock ledges, usually with redberry juniper. Where limestone meets sand it crosses with shinnery oak.
      size: Generally 2 to 10 ft tall, occasionally a small tree of 20 ft.
      leaves: Alternate, leathery and 1 to 3 in long, with smooth or rippled edges and sometimes a few teeth. They last through mild winters.
      flowers: Hairy, often reddish catkins ¾ to 1½ in long, in April.
      fruit: A broad acorn about ½ in long, half enclosed by a felted cup and ripe in one season.
      bark: Gray, thin and roughly furrowed near the base.
      twigs: Whitish or yellowish with dense wool.
      habitat: Dry limestone hills, escarpments and desert grassland, from about 2,000 to 8,000 ft.
    similar:
      Quercus grisea: Leaves are dull and grayish on both sides.
      Quercus havardii: Grows on deep sand, with lobed or coarsely toothed leaves and much larger acorns.
  - id: 459
    latin: Quercus montana
    name: Chestnut oak
    other_names: [Rock chestnut oak, Rock oak, Mountain oak]
    synonyms: [Quercus prinus]
    states: AL CT DC DE GA IL IN KY MA MD ME MI MS NC NH NJ NY OH PA RI SC TN VA VT WV
    frequency: common
    plant: {habit: tree, form: round, height_ft: [50, 100], spread: 0.75}
    leaf: {type: [simple, pinnate-lobed], persistence: deciduous, length_in: [4, 8], outline: [obovate, elliptic], ratio: 1.85, margin: [scalloped, coarse], tip: [acute, round, taper], base: wedge, veins: straight, stalk: 0.13, lobes: [17, 31], lobe_tip: round, sinus: 0.12, color: yellow-green, underside: [pale, green, hairy], autumn: yellow}
    flower: {size_in: 3}
    fruit: {size_in: 1.2, ratio: 1.5, cup: 0.4, details: warty}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: brown, relief: coarse}
    account:
      look_for: Massive, hard bark ridges parted by deep V-shaped furrows, and leaves with evenly scalloped edges.
      description: The dominant tree of dry Appalachian ridges, often in nearly pure stands over mountain laurel and blueberry. It inherited much of the ground left by the American chestnut. Many trees have two or three trunks, having sprouted from stumps when the woods were cut for charcoal and for the tannin-rich bark.
      size: Usually 50 to 70 ft tall, up to 100 ft on lower slopes, with a trunk 2 to 3 ft thick.
      leaves: Alternate, firm and 4 to 8 in long, with 10 to 15 rounded teeth on each side and no bristles. They are light green and minutely hairy beneath.
      flowers: Yellow catkins 2 to 4 in long, in late April and May.
      fruit: A glossy, long-oval acorn 1 to 1½ in long that slips from its thin-rimmed cup and takes root within days of falling.
      bark: Gray-brown to dark gray, the thickest of any eastern oak, and never flaky.
      twigs: Hairless and orange-brown, with narrow, pointed buds.
      habitat: Rocky ridges and steep slopes on sandstone and other acid rock, up to about 4,500 ft.
    similar:
      Quercus muehlenbergii: Bark is pale and flaky, the teeth are pointed, and it favors limestone.
      Quercus michauxii: A bottomland tree with whitish, scaly bark and velvety leaf undersides.
      Castanea dentata: Leaves are narrower, with sharp, bristle-tipped teeth.
  - id: 460
    latin: Quercus muehlenbergii
    name: Chinkapin oak
    other_names: [Chinquapin oak, Yellow chestnut oak, Yellow oak]
    synonyms: [Quercus prinoides var. acuminata]
    states: AL AR CT DC FL GA IA IL IN KS KY LA MA MD MI MN MO MS NC NE NJ NM NY OH OK PA SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 100], spread: 0.8}
    leaf: {type: [simple, pinnate-lobed], persistence: deciduous, length_in: [2, 8], outline: [oblong, lance, obovate], ratio: 2.3, margin: [coarse, scalloped], tip: [acute, taper], base: wedge, veins: straight, stalk: 0.18, lobes: [17, 27], lobe_tip: [pointed, round], sinus: 0.15, color: green, underside: [pale, hairy], autumn: yellow, details: glossy}
    flower: {size_in: 3.5}
    fruit: {color: [brown, black, green], size_in: 0.7, ratio: 1.35, cup: 0.4}
    bark: {type: scaly, color: light-gray, twig: brown, relief: fine}
    account:
      look_for: Glossy, saw-edged leaves whose teeth each end in a tiny knob, on an ashy, flaky-barked tree over limestone.
      description: Named for the likeness of its leaves to those of the chinquapins, this oak is a reliable marker of limy soil. It is most plentiful in the Midwest and the Ozarks, but ranges from Vermont to isolated canyons in New Mexico. The long-stalked leaves flutter and show their pale backs in a light wind.
      size: Usually 40 to 70 ft tall, reaching 100 ft in rich valleys, with a trunk 2 to 3 ft thick. On dry sites it may stay a 10 ft shrub.
      leaves: Alternate and 2 to 8 in long, narrow in sun and broader in shade, with 9 to 14 slightly incurved teeth on each side. They turn yellow to orange-brown in fall.
      flowers: Yellow-green catkins 3 to 4 in long, in April or May.
      fruit: A chestnut to almost black acorn ½ to 1 in long, in a thin, finely scaled cup, ripe in September.
      bark: Light gray and thin, breaking into narrow, papery flakes.
      twigs: Slender, smooth and light brown, with small buds whose scales have pale edges.
      habitat: Limestone bluffs, glade edges, rocky slopes and well-drained stream terraces.
    similar:
      Quercus montana: Bark is dark and deeply furrowed, the teeth are rounded, and the acorns are larger.
      Quercus prinoides: A colonial shrub with smaller leaves that have eight or fewer teeth on a side.
      Castanea dentata: Teeth end in bristles, and the leaf is green beneath.
  - id: 461
    latin: Quercus myrtifolia
    name: Myrtle oak
    other_names: [Scrub oak]
    states: AL FL GA MS SC
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [4, 40], spread: 1.1, density: dense, details: crooked}
    leaf: {type: simple, persistence: evergreen, length_in: [0.7, 2], outline: [obovate, elliptic, round], ratio: 1.6, margin: entire, tip: [round, bristle], base: round, veins: faint, stalk: 0.06, color: dark, underside: green, details: [glossy, rolled]}
    flower: {size_in: 1.2}
    fruit: {size_in: 0.45, ratio: 1.05, cup: 0.3}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: A dense evergreen scrub oak with small, rounded, shiny leaves that are smooth and yellowish green beneath.
      description: Often the most abundant shrub in Florida scrub, where its interlocking branches make walls along the sandy trails. It resprouts thickly after fire and is a favorite nest site of the Florida scrub-jay. On the coast, salt spray clips it into smooth, sloping hedges.
      size: Usually 4 to 15 ft tall, becoming a crooked tree of up to 40 ft if long unburned.
      leaves: Alternate, leathery and ¾ to 2 in long, with untoothed, slightly turned-down edges and sometimes a tiny bristle at the tip.
      flowers: Yellow-green catkins 1 to 1½ in long, in February and March.
      fruit: A nearly round acorn under ½ in long in a shallow cup, maturing the second year.
      bark: Gray and smooth, furrowed only at the base of old trunks.
      twigs: Thin, red-brown and finely downy.
      habitat: Dunes, sand pine scrub and dry sand ridges, mostly near the coast.
    similar:
      Quercus geminata: Leaves are longer, deeply veined and gray-felted beneath.
      Quercus chapmanii: Leaves are larger and wavy, and the bark is pale and flaky.
      Lyonia ferruginea: New leaves are coated in rusty scales, and the fruit is a small capsule.
  - id: 462
    latin: Quercus nigra
    name: Water oak
    other_names: [Possum oak, Spotted oak, Duck oak]
    states: AL AR DC DE FL GA KY LA MD MO MS NC NJ OK SC TN TX VA
    frequency: common
    plant: {habit: tree, form: round, height_ft: [50, 100], spread: 0.78}
    leaf: {type: [tip-lobed, simple, pinnate-lobed], persistence: [deciduous, evergreen], length_in: [1.5, 4.5], outline: [wedge, obovate], ratio: 2.1, margin: entire, tip: [round, bristle], base: wedge, veins: looping, stalk: 0.05, lobes: [3, 5], lobe_tip: [round, bristle], sinus: 0.16, color: blue-green, underside: green}
    flower: {size_in: 2.5}
    fruit: {color: [brown, black, green], size_in: 0.5, ratio: 1, cup: 0.22}
    bark: {type: furrowed, color: dark-gray, twig: red-brown, relief: fine}
    account:
      look_for: Small, spatula-shaped leaves, narrow at the base and broad and often faintly three-lobed at the end.
      description: A fast, weedy oak seen everywhere in the Deep South, from riverbanks to vacant lots and old residential streets. It decays early and seldom lasts much more than a century. Green leaves hang on well into winter, especially on young trees. Seedlings and sprouts bear a confusing variety of long, narrow or sharply lobed leaves.
      size: Usually 50 to 80 ft tall, up to 100 ft, with a trunk 2 to 4 ft thick.
      leaves: Alternate, almost stalkless and 1½ to 4½ in long, dull bluish green above and hairless beneath apart from tufts in the vein angles. The tip may carry a tiny bristle.
      flowers: Yellowish catkins 2 to 3 in long, in March and April.
      fruit: A round, nearly black acorn about ½ in long on a flat saucer, bright orange inside when broken underfoot. It ripens in two years.
      bark: Smooth and gray with pale lichen spots, later blackish with shallow, rough ridges.
      twigs: Slender and hairless, with angled, pointed, red-brown buds.
      habitat: Bottomlands, streamsides, moist uplands and old fields; not in permanent swamps.
    similar:
      Quercus laurifolia: Leaves are widest near the middle.
      Quercus marilandica: Leaves are much larger, leathery and rusty beneath, and the bark is blocky.
      Quercus phellos: Leaves are uniformly narrow and pointed.
  - id: 463
    latin: Quercus oblongifolia
    name: Mexican blue oak
    other_names: [Sonoran blue oak]
    states: AZ NM TX
    frequency: occasional
    plant: {habit: [tree, shrub], form: spreading, height_ft: [12, 35], spread: 1.15}
    leaf: {type: simple, persistence: [evergreen, deciduous], length_in: [1, 2.3], outline: [oblong, elliptic], ratio: 2.3, margin: [entire, wavy, coarse], tip: [round, acute], base: heart, veins: faint, stalk: 0.09, color: blue, underside: pale}
    flower: {size_in: 1.3}
    fruit: {size_in: 0.65, ratio: 1.6, cup: 0.33, details: warty}
    bark: {type: blocky, color: light-gray, twig: red-brown, relief: fine}
    account:
      look_for: Small, hairless, waxy blue leaves, rounded at both ends, above a pale, checkered trunk.
      description: This is usually the first oak met on the climb out of the desert in southeastern Arizona, dotting the grassy foothills like an old orchard. The leaves stay through winter, then yellow and fall in spring. After a very dry season the tree may stand bare until the July rains.
      size: About 12 to 25 ft tall, sometimes 35 ft, and shrubby at its upper limit.
      leaves: Alternate, firm, oblong and 1 to 2¼ in long, with smooth or wavy edges and inconspicuous veins. Some are pointed or have a few teeth near the tip.
      flowers: Pale yellow catkins 1 to 1½ in long, with the reddish new growth in March or April.
      fruit: An egg-shaped acorn ½ to ¾ in long, a third covered by a finely warty cup.
      bark: Ash gray, cracked into small, squarish plates.
      twigs: Reddish gray and soon smooth, with tiny blunt buds.
      habitat: Open oak savanna and canyon mouths, mostly from 4,000 to 6,000 ft.
    similar:
      Quercus arizonica: Leaves are larger, with fuzz and raised veins beneath.
      Quercus grisea: Leaves are finely hairy and usually end in a small point.
      Quercus emoryi: Bark is black, and the leaves are glossy green and spine-tipped.
  - id: 464
    latin: Quercus oglethorpensis
    name: Oglethorpe oak
    states: AL GA LA MS SC
    frequency: scarce
    rare: true
    plant: {habit: tree, form: oval, height_ft: [35, 80], spread: 0.6, details: crooked}
    leaf: {type: simple, persistence: deciduous, length_in: [2, 6], outline: [elliptic, oblanceolate, oblong], ratio: 3, margin: [entire, wavy], tip: [round, acute], base: wedge, veins: looping, stalk: 0.05, color: dark, underside: hairy, autumn: red-brown}
    flower: {size_in: 2.3}
    fruit: {size_in: 0.45, ratio: 1.25, cup: 0.36}
    bark: {type: scaly, color: light-gray, twig: red-brown}
    account:
      look_for: Narrow, unlobed leaves with no bristle at the tip, on a tree with the pale, scaly bark of a white oak.
      description: Mistaken for shingle oak until 1940, this rarity is named for Oglethorpe County, Georgia. Its main range is a small part of the Piedmont, with distant outposts west to Louisiana. The trunk is often cluttered with short sprouts and may be cankered by chestnut blight.
      size: Usually 35 to 60 ft tall, occasionally 80 ft.
      leaves: Alternate, blunt and 2 to 6 in long, sometimes wavy-edged, with a thin yellowish velvet beneath.
      flowers: Yellow-green catkins 2 to 2½ in long, in April.
      fruit: An egg-shaped acorn just under ½ in long, a third or more within its cup, ripening in one season.
      bark: Whitish gray, in thin, loose plates.
      twigs: Reddish to purplish brown and nearly smooth, with rounded buds.
      habitat: Poorly drained clay flatwoods and small stream terraces.
    similar:
      Quercus phellos: Leaves are narrower and bristle-tipped, and the bark is dark and tight.
      Quercus imbricaria: Each leaf ends in a bristle, and the bark is not flaky.
      Quercus sinuata: Leaves are broader toward the tip and silvery beneath, and the cup is flat.
  - id: 465
    latin: Quercus pacifica
    name: Island scrub oak
    other_names: [Channel Island scrub oak, Pacific oak]
    states: CA
    frequency: common
    rare: true
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 17], spread: 1.25, details: crooked}
    leaf: {type: simple, persistence: [evergreen, deciduous], length_in: [0.6, 1.7], outline: [obovate, oblong], ratio: 2.1, margin: [entire, toothed, wavy], tip: round, base: wedge, stalk: 0.11, color: green, underside: [pale, hairy], details: glossy}
    flower: {size_in: 1.3}
    fruit: {size_in: 1, ratio: 2, cup: 0.3, details: warty}
    bark: {type: scaly, color: gray, twig: red-brown}
    account:
      look_for: A shrubby Channel Islands oak with small, spoon-shaped leaves that are seldom prickly.
      description: It grows only on Santa Cruz, Santa Rosa and Santa Catalina islands, but there it covers whole slopes with low, twisting woodland. Introduced goats, pigs and deer long kept it from reproducing. On Santa Cruz the island scrub-jay plants its acorns by the thousand.
      size: A broad shrub of 6 to 10 ft or a small tree to 17 ft.
      leaves: Alternate, nearly evergreen and ⅝ to 1¾ in long, tapered at the base and rounded at the tip. They are glossy above, with minute flat hairs on the paler underside.
      flowers: Greenish yellow catkins, in March and April.
      fruit: A tapering, light brown acorn about 1 in long in a warty cup.
      bark: Gray, in thin, rough scales.
      twigs: Brownish or reddish, with very fine down.
      habitat: Island chaparral, ridges and canyon sides, from near sea level to the upper slopes.
    similar:
      Quercus tomentella: A taller tree with much larger, strongly ribbed leaves.
      Quercus agrifolia: Leaves are cupped and spiny, and the cup scales are thin.
  - id: 466
    latin: Quercus pagoda
    name: Cherrybark oak
    other_names: [Swamp red oak, Swamp Spanish oak]
    synonyms: [Quercus falcata var. pagodifolia]
    states: AL AR FL GA IL IN KY LA MD MO MS NC OK SC TN TX VA
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [80, 130], spread: 0.68, bare_trunk: 0.42}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [3.5, 12], outline: [ovate, elliptic, obovate], ratio: 1.45, margin: [entire, coarse], base: wedge, stalk: 0.22, lobes: [5, 11], lobe_tip: bristle, sinus: 0.58, color: dark, underside: [white-felt, hairy, pale], autumn: brown, details: glossy}
    flower: {size_in: 3}
    fruit: {size_in: 0.5, ratio: 1.05, cup: 0.36}
    bark: {type: scaly, color: dark-gray, inner: red-brown, twig: brown}
    account:
      look_for: Dark, flaky bark like a black cherry's, and gray-backed leaves whose tiers of pointed lobes suggest a pagoda.
      description: Among the tallest and straightest of southern oaks, and the most valued red oak for timber. It was long treated as a lowland variety of southern red oak, but its leaves are far more uniform. Hold one by the tip with the stalk hanging down to see the stacked, sweeping roofs that give it its Latin name.
      size: Commonly 80 to 110 ft tall, reaching 130 ft, with a trunk 3 to 5 ft thick.
      leaves: Alternate and 3½ to 12 in long, with 5 to 11 bristle-tipped lobes set nearly at right angles to the midrib, above a broadly wedge-shaped base.
      flowers: Hairy yellow-green catkins about 3 in long, in March and April.
      fruit: A rounded acorn about ½ in long, a third covered by its cup and ripe the second fall.
      bark: Blackish gray, in narrow ridges of small, red-tinged scales.
      twigs: Yellowish brown and downy at first, with angled, hairy buds.
      habitat: Well-drained terraces and loamy ridges in river bottoms, and rich bluffs along the Mississippi.
    similar:
      Quercus falcata: Leaves have a rounded, bell-like base and a long, narrow end lobe.
      Quercus shumardii: Leaves are green beneath with tufts of hair, and the acorns are twice as long.
      Quercus velutina: An upland tree with blocky bark and a deep, loosely fringed cup.
  - id: 467
    latin: Quercus palmeri
    name: Palmer oak
    other_names: [Dunn oak, Palmer's oak]
    synonyms: [Quercus dunnii, Quercus chrysolepis var. palmeri]
    states: AZ CA NM
    frequency: scarce
    plant: {habit: [shrub, tree], form: bushy, height_ft: [4, 20], spread: 1.25, density: dense}
    leaf: {type: simple, persistence: evergreen, length_in: [0.8, 1.6], outline: [round, ovate, elliptic], ratio: 1.2, margin: spiny, tip: [bristle, round], base: round, stalk: 0.12, color: gray-green, underside: [pale, rusty]}
    flower: {size_in: 1.6}
    fruit: {size_in: 1, ratio: 1.7, cup: 0.33, details: hairy}
    bark: {type: scaly, color: gray-brown, twig: red-brown}
    account:
      look_for: A rigid shrub with round, crinkled, viciously spiny leaves and acorns in loose, flaring, golden cups.
      description: Fairly frequent below Arizona's Mogollon Rim, this oak lingers in California only as far-flung patches, many of them single clones. One in the Jurupa Hills of Riverside County is thought to have been resprouting for more than 13,000 years.
      size: Usually 4 to 10 ft tall, sometimes a small tree of 20 ft.
      leaves: Alternate, evergreen, hard and ¾ to 1½ in long, grayish green above and waxy beneath, with a yellowish dust when young.
      flowers: Tawny catkins 1 to 2 in long, in April and May.
      fruit: A tapered acorn about 1 in long, ripening the second year in a woolly, wavy-rimmed cup that looks a size too large.
      bark: Gray-brown, with thin, narrow scales.
      twigs: Very stiff and red-brown, spreading almost at right angles.
      habitat: Canyons, washes and chaparral slopes near the desert's edge, mostly from 2,300 to 6,000 ft.
    similar:
      Quercus chrysolepis: Twigs are flexible, and the flat, longer leaves are often smooth-edged.
      Quercus turbinella: Leaves are narrower and flatter, and the small, snug cup is on a stalk.
  - id: 468
    latin: Quercus palustris
    name: Pin oak
    other_names: [Swamp Spanish oak, Swamp oak]
    states: AR CT DC DE GA IA IL IN KS KY MA MD MI MO MS NC NJ NY OH OK PA RI TN VA VT WI WV
    frequency: common
    plant: {habit: tree, form: pyramidal, height_ft: [50, 100], spread: 0.6, bare_trunk: 0.15, details: drooping}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [2, 6], outline: [elliptic, oblong], ratio: 1.2, margin: [coarse, entire], base: wedge, stalk: 0.36, lobes: [5, 9], lobe_tip: bristle, sinus: 0.84, color: green, underside: green, autumn: red-brown, details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 0.5, ratio: 0.95, cup: 0.22}
    bark: {type: furrowed, color: gray-brown, twig: red-brown, relief: fine}
    account:
      look_for: One straight trunk with the lower branches slanting down, the middle ones level and the upper ones rising.
      description: No other oak has so recognizable an outline. Its many slender limbs are studded with short, pin-like twigs, and dead ones persist in a tangle below the crown. Shallow roots make it easy to transplant, so it is among the commonest street trees, though it yellows on limy soil. Mallards and wood ducks feed in its flooded stands.
      size: Usually 50 to 75 ft tall, up to 100 ft, with a trunk 1½ to 3 ft thick.
      leaves: Alternate and 2 to 6 in long, with 5 to 9 narrow, bristle-toothed lobes divided by wide, U-shaped gaps. There are tan tufts in the vein angles beneath. They turn bronze or red.
      flowers: Fine yellow-green catkins 2 to 3 in long, in April and May.
      fruit: A squat, often striped acorn about ½ in long on a thin saucer, maturing in two years.
      bark: Gray-brown and rather smooth, with shallow fissures in age.
      twigs: Shiny, thin and red-brown, with small, hairless buds.
      habitat: Wet clay flats, floodplains and the edges of seasonal pools, on acid soil.
    similar:
      Quercus coccinea: Grows on dry ridges, and its larger acorn is half covered by the cup.
      Quercus ellipsoidalis: Grows on dry sand, with longer acorns in deep, tapered cups.
      Quercus texana: Acorns are oblong and about 1 in long, in goblet-shaped cups.
  - id: 469
    latin: Quercus phellos
    name: Willow oak
    other_names: [Peach oak, Pin oak]
    states: AL AR DC DE FL GA IL KY LA MD MO MS NC NJ NY OK PA SC TN TX VA
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [60, 110], spread: 0.72, density: dense}
    leaf: {type: simple, persistence: deciduous, length_in: [2, 5], outline: [lance, linear], ratio: 5.8, margin: entire, tip: [bristle, acute], base: wedge, veins: faint, stalk: 0.03, color: light, underside: [green, hairy], autumn: yellow}
    flower: {size_in: 1.6}
    fruit: {size_in: 0.42, ratio: 1.05, cup: 0.27}
    bark: {type: furrowed, color: dark-gray, twig: red-brown, relief: fine}
    account:
      look_for: A big oak with slim, smooth-edged, willow-like leaves, each tipped by one tiny bristle.
      description: The fine foliage and twigs give this lowland tree a softer texture than any other large oak. It is conical when young and broadly rounded in age, and arches over the streets of Charlotte, Washington and many other southern cities. Its acorns are small enough for blue jays, grackles and ducks, and come nearly every year.
      size: Usually 60 to 80 ft tall, reaching 110 ft, with a trunk 2 to 4 ft thick.
      leaves: Alternate, 2 to 5 in long and under 1 in wide, tapered at both ends and usually hairless. They turn dull yellow and fall in late autumn.
      flowers: Delicate yellowish catkins 1 to 2 in long, from March to early May.
      fruit: A round, yellowish brown acorn less than ½ in long, in a shallow saucer, ripe in its second year.
      bark: Smooth and steel gray at first, darkening into hard, shallow, irregular ridges.
      twigs: Very thin and red-brown, with sharp buds about ⅛ in long.
      habitat: Floodplains, wet flats and upland depressions of the Coastal Plain and Piedmont.
    similar:
      Quercus imbricaria: Leaves are 1 to 2 in wide, dark and glossy, and always downy beneath.
      Quercus laurifolia: Leaves are wider and blunter, and stay green into winter.
      Salix nigra: Leaves are finely toothed, and there is no cluster of buds at the twig tip.
  - id: 470
    latin: Quercus prinoides
    name: Dwarf chinkapin oak
    other_names: [Dwarf chinquapin oak, Dwarf chestnut oak, Scrub chestnut oak]
    states: AL AR CT DC DE GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NY OH OK PA RI SC TN VA VT WI WV
    frequency: scarce
    plant: {habit: [shrub, tree], form: thicket, height_ft: [2, 16], spread: 1.35, stems: 8}
    leaf: {type: [simple, pinnate-lobed], persistence: deciduous, length_in: [1.5, 5.5], outline: [obovate, oblanceolate, lance], ratio: 1.9, margin: [coarse, scalloped], tip: [acute, round], base: wedge, veins: straight, stalk: 0.1, lobes: [7, 17], lobe_tip: [pointed, round], sinus: 0.15, color: green, underside: [pale, hairy], autumn: orange}
    flower: {size_in: 1.7}
    fruit: {size_in: 0.7, ratio: 1.45, cup: 0.35, count: 2, details: warty}
    bark: {type: scaly, color: gray, twig: gray-brown, relief: fine}
    account:
      look_for: A waist-high oak loaded with acorns, its small leaves edged by a few large, even teeth.
      description: A shrubby counterpart of chinkapin oak that spreads by runners and begins to fruit when only a few years old. In the Northeast it mixes with bear oak in pine barrens. On the prairies its tough roots were notorious for stopping plows.
      size: Usually 2 to 10 ft tall, rarely 16 ft, in clumps or low colonies.
      leaves: Alternate and 1½ to 5½ in long, widest above the middle, with 3 to 8 teeth on each side and a fine grayish down beneath.
      flowers: Yellow catkins 1 to 2½ in long, in April or May.
      fruit: A shiny, stalkless acorn ½ to ¾ in long in a slightly knobby cup, ripe the first fall.
      bark: Thin and gray, turning flaky on the largest stems.
      twigs: Slender, brittle and hairless, with small, blunt, brown buds.
      habitat: Sand barrens, rocky balds, shale slopes and prairie edges, often on acid soil.
    similar:
      Quercus muehlenbergii: A single-trunked tree whose longer leaves have nine or more teeth on a side.
      Quercus ilicifolia: Leaves have pointed, bristle-tipped lobes.
  - id: 471
    latin: Quercus pumila
    name: Running oak
    other_names: [Runner oak]
    synonyms: [Quercus elliottii]
    states: AL FL GA MS NC SC
    frequency: occasional
    plant: {habit: shrub, form: thicket, height_ft: [1, 4], spread: 1.9, stems: 12}
    leaf: {type: simple, persistence: [deciduous, evergreen], length_in: [1, 4], outline: [oblong, elliptic, oblanceolate], ratio: 3.3, margin: [entire, wavy], tip: [bristle, acute, round], base: wedge, veins: looping, stalk: 0.04, color: green, underside: [hairy, white-felt], details: rolled}
    flower: {size_in: 1.3}
    fruit: {color: [brown, black, green], size_in: 0.5, ratio: 1.1, cup: 0.45}
    bark: {type: smooth, color: gray-brown, twig: gray-brown}
    account:
      look_for: Knee-high colonies of wiry stems with narrow, untoothed, bristle-tipped leaves, gray and downy beneath.
      description: This oak is part of the ground cover in longleaf pine country, no taller than the grasses around it. Most of its wood lies safe from fire below the surface. Unlike other eastern red oaks it ripens acorns in a single season, in time to feed quail and turkeys between burns.
      size: Usually 1 to 3 ft tall, occasionally 4 ft.
      leaves: Alternate and 1 to 4 in long, with slightly turned-under edges. They linger through much of the winter.
      flowers: Short, hairy, yellowish catkins, in March and April.
      fruit: A round, nearly stalkless acorn about ½ in long, brown to almost black, in a deep saucer.
      bark: Thin, smooth and gray to dark brown.
      twigs: Grayish with fine hair, and little branched.
      habitat: Pine flatwoods and savannas on sandy loam, on the outer Coastal Plain.
    similar:
      Quercus minima: Lower leaves are often toothed, and the longer acorns are stalked.
      Quercus incana: Becomes a small tree, with bluish leaves and blocky black bark.
  - id: 472
    latin: Quercus pungens
    name: Sandpaper oak
    other_names: [Pungent oak, Scrub oak]
    states: AZ NM TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [4, 20], spread: 1.15}
    leaf: {type: [simple, pinnate-lobed], persistence: [evergreen, deciduous], length_in: [0.6, 2.2], outline: [elliptic, oblong], ratio: 1.8, margin: [spiny, coarse], tip: [acute, bristle], base: round, stalk: 0.12, lobes: [5, 9], lobe_tip: [pointed, bristle], sinus: 0.3, color: yellow-green, underside: hairy, details: glossy}
    flower: {size_in: 1.2}
    fruit: {size_in: 0.45, ratio: 1.35, cup: 0.3}
    bark: {type: scaly, color: gray-brown, twig: gray}
    account:
      look_for: Small, crisply wavy, holly-like leaves that feel gritty on both sides.
      description: A scrub oak of Chihuahuan Desert mountains, common on the limestone of the Guadalupes and around Carlsbad Caverns. The roughness comes from minute, stiff, star-shaped hairs. Its Latin name means prickly and has nothing to do with smell.
      size: Mostly 4 to 10 ft tall, at times a small tree of 20 ft.
      leaves: Alternate, stiff and ⅝ to 2¼ in long, with a few large, spine-tipped teeth or shallow lobes on each side. They usually last until the new ones come.
      flowers: Hairy catkins about 1 in long, in April or May.
      fruit: A light brown acorn about ½ in long, in a small, gray-downy cup on a very short stalk.
      bark: Light gray-brown, thin and papery.
      twigs: Gray and velvety, smoothing with age.
      habitat: Dry, rocky slopes and arroyos with juniper, sotol and pinyon, at about 3,000 to 6,500 ft.
    similar:
      Quercus vaseyana: Leaves are nearly flat, and smooth to the touch on top.
      Quercus turbinella: Leaves are flat, waxy gray-green and finely spiny, and the acorns are long-stalked.
  - id: 473
    latin: Quercus rubra
    name: Northern red oak
    other_names: [Red oak, Eastern red oak]
    synonyms: [Quercus borealis]
    states: AL AR CT DC DE GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NY OH OK PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: tree, form: round, height_ft: [60, 120], spread: 0.82}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [5, 9], outline: [elliptic, obovate, oblong], ratio: 1.45, margin: [coarse, entire], base: wedge, stalk: 0.23, lobes: [7, 11], lobe_tip: bristle, sinus: 0.48, color: green, underside: [green, pale], autumn: red, details: red-stalk}
    flower: {size_in: 3.5}
    fruit: {size_in: 1, ratio: 1.2, cup: 0.22}
    bark: {type: furrowed, color: gray, inner: dark-gray, twig: red-brown}
    account:
      look_for: Long, pale, flat bark ridges like ski trails down the trunk, and big acorns in shallow cups like berets.
      description: The most northerly of the eastern red oaks and one of the fastest growing, with a straight trunk and a few heavy, ascending limbs. It wants cooler, moister ground than most oaks, and mixes with maple, basswood and white pine. Much of the oak in floors and furniture comes from this tree.
      size: Usually 60 to 90 ft tall, reaching 120 ft in mountain coves, with a trunk 2 to 4 ft thick.
      leaves: Alternate and 5 to 9 in long, dull above, with 7 to 11 tapering, bristle-toothed lobes cut about halfway to the midrib. The stalk is often red. Fall color is brick red to brown.
      flowers: Yellow-green catkins 3 to 4 in long, with the pinkish new leaves in April or May.
      fruit: A barrel-shaped acorn ¾ to 1¼ in long, ripening in its second fall and sprouting the next spring.
      bark: Gray, with smooth, slightly shiny ridges between dark, shallow furrows.
      twigs: Hairless and red-brown, with pointed, nearly smooth, chestnut buds.
      habitat: Well-drained slopes, ravines and uplands, climbing above 5,000 ft in the southern Appalachians.
    similar:
      Quercus velutina: Leaves are glossy, buds are gray-woolly, and the fringed cup covers half the acorn.
      Quercus shumardii: Leaves are shiny and more deeply cut, with lobes that widen outward, and the buds are gray.
      Quercus coccinea: Leaves are cut nearly to the midrib, and the cup is deep.
  - id: 474
    latin: Quercus rugosa
    name: Netleaf oak
    synonyms: [Quercus reticulata, Quercus diversicolor]
    states: AZ NM TX
    frequency: occasional
    plant: {habit: [tree, shrub], form: round, height_ft: [6, 40], spread: 0.9}
    leaf: {type: simple, persistence: evergreen, length_in: [1.5, 4], outline: [obovate, round, elliptic], ratio: 1.35, margin: [toothed, spiny], tip: round, base: heart, veins: looping, stalk: 0.07, color: dark, underside: [rusty, hairy, pale], details: rolled}
    flower: {size_in: 2}
    fruit: {size_in: 0.7, ratio: 1.6, cup: 0.35, count: 3, details: stalked}
    bark: {type: scaly, color: gray-brown, twig: brown}
    account:
      look_for: Broad, cupped, wrinkled leaves with a bold net of veins on the golden underside, and acorns on long stalks.
      description: A large and widespread tree in the highlands of Mexico, it crosses the border as a shrub or small tree of the upper mountain slopes. It grows higher than most of the region's other evergreen oaks. The young leaves are red and plush.
      size: From 6 ft tall on exposed ridges to 40 ft in canyons.
      leaves: Alternate, stiff and 1½ to 4 in long, widest near the rounded end, where there are several small, sharp teeth.
      flowers: Woolly yellowish catkins 1 to 2½ in long, from April to June.
      fruit: Usually one to three acorns, each about ¾ in long, on a slender stalk of 1 to 2½ in.
      bark: Light gray-brown, thin and flaky.
      twigs: Brown, with a tawny felt in the first year.
      habitat: Wooded canyons and pine and oak forest, mostly from 6,000 to 8,500 ft.
    similar:
      Quercus arizonica: Leaves are narrower and flatter, and the acorns are almost stalkless.
      Quercus turbinella: Leaves are much smaller, gray-green and spiny all around.
  - id: 475
    latin: Quercus sadleriana
    name: Sadler oak
    other_names: [Deer oak, Sadler's oak]
    states: CA OR
    frequency: occasional
    plant: {habit: shrub, form: thicket, height_ft: [3, 10], spread: 1.5}
    leaf: {type: simple, persistence: evergreen, length_in: [2.5, 6], outline: [elliptic, obovate, oblong], ratio: 1.8, margin: [toothed, coarse], tip: acute, base: round, veins: straight, stalk: 0.17, color: dark, underside: [green, pale], details: glossy}
    flower: {size_in: 3}
    fruit: {size_in: 0.7, ratio: 1.3, cup: 0.35}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: A mountain shrub with large, evergreen, chestnut-like leaves and silky, shaggy buds.
      description: Found only in the Klamath and Siskiyou mountains, this relict looks like no other western oak; its closest relative grows in the Caucasus. It spreads by rooting stems into broad, loose thickets under firs, often with rhododendron. Deer and bears feed heavily on the acorns.
      size: Usually 3 to 6 ft tall, up to 10 ft.
      leaves: Alternate and 2½ to 6 in long, shiny above and paler beneath, with prominent parallel veins that each run out to a sharp tooth.
      flowers: Pale yellow catkins about 3 in long, from April to June.
      fruit: An oval acorn about ¾ in long in a thin cup, maturing in one season.
      bark: Gray and smooth on slender, supple stems.
      twigs: Stout and hairless, with long, furry scales (stipules) around the end buds.
      habitat: Open conifer forest, ridges and rocky slopes, from about 2,000 to 7,200 ft.
    similar:
      Notholithocarpus densiflorus: Leaves are thicker and woolly beneath when young, and the acorn cup is bristly.
      Frangula purshiana: Leaves are thin, deciduous and barely toothed, and the fruit is a black berry.
  - id: 476
    latin: Quercus shumardii
    name: Shumard oak
    other_names: [Shumard red oak, Shumard's oak, Schneck oak]
    synonyms: [Quercus schneckii]
    states: AL AR FL GA IL IN KS KY LA MD MI MO MS NC NY OH OK PA SC TN TX VA WV
    frequency: occasional
    plant: {habit: tree, form: round, height_ft: [60, 120], spread: 0.75, details: buttressed}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [4, 8], outline: [obovate, elliptic], ratio: 1.25, margin: [coarse, entire], base: flat, stalk: 0.32, lobes: [5, 9], lobe_tip: bristle, sinus: 0.7, color: dark, underside: green, autumn: red, details: glossy}
    flower: {size_in: 5}
    fruit: {size_in: 1, ratio: 1.3, cup: 0.27}
    bark: {type: furrowed, color: gray-brown, inner: dark-gray, twig: gray-brown}
    account:
      look_for: Shiny, deeply cut leaves whose lobes broaden into many bristles, with dull gray, hairless buds.
      description: One of the largest southern red oaks, usually scattered singly among other hardwoods, with a clear trunk that flares at the base. It tolerates limy soil better than most of its group and has become a popular street tree for that reason. It is named for Benjamin Shumard, a state geologist of Texas.
      size: Usually 60 to 90 ft tall, reaching 120 ft, with a trunk 3 to 5 ft thick.
      leaves: Alternate and 4 to 8 in long, with 5 to 9 lobes parted by thumb-shaped gaps, and conspicuous tufts in the vein angles beneath. They redden late in fall.
      flowers: Slender yellowish catkins 4 to 6 in long, in March or April.
      fruit: A broad acorn ¾ to 1¼ in long, in a thick, shallow, grayish cup, taking two years to ripen.
      bark: Gray-brown, with pale, flat ridges and darker furrows. The upper limbs stay smooth and light gray.
      twigs: Smooth and olive to grayish, with pointed buds the color of clay or straw.
      habitat: Well-drained bottomlands, stream terraces and moist or rocky limestone slopes.
    similar:
      Quercus rubra: Leaves are dull and less deeply lobed, and the buds are red-brown.
      Quercus coccinea: Buds are white-tipped, and the glossy cup covers half the acorn.
      Quercus texana: Grows on wetter clay, and has a deep, thin, goblet-shaped cup.
  - id: 477
    latin: Quercus similis
    name: Bottomland post oak
    other_names: [Delta post oak, Swamp post oak]
    synonyms: [Quercus stellata var. paludosa, Quercus mississippiensis]
    states: AL AR GA LA MS SC TX
    frequency: scarce
    plant: {habit: tree, form: oval, height_ft: [50, 90], spread: 0.68, bare_trunk: 0.38}
    leaf: {type: [pinnate-lobed, tip-lobed], persistence: deciduous, length_in: [3, 5.5], outline: obovate, ratio: 1.7, margin: entire, base: wedge, stalk: 0.08, lobes: [3, 7], lobe_tip: round, sinus: 0.4, color: dark, underside: [hairy, pale], autumn: brown, details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 0.65, ratio: 1.35, cup: 0.4}
    bark: {type: scaly, color: gray-brown, twig: gray}
    account:
      look_for: A tall, straight post oak on wet ground, with narrow leaves whose lobes point forward instead of forming a cross.
      description: Where ordinary post oak is a crooked tree of dry hills, this close relative grows to timber size in river bottoms. It is most frequent in the lower Mississippi Valley and eastern Texas, and very local farther east.
      size: About 50 to 80 ft tall, sometimes 90 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate and 3 to 5½ in long, with 3 to 7 shallow, rounded lobes, glossy above and thinly gray-hairy beneath.
      flowers: Yellowish catkins 2 to 3 in long, in late March and April.
      fruit: An oval acorn about ⅝ in long in a close-scaled, downy bowl, ripe the first autumn.
      bark: Light gray-brown and flaky.
      twigs: Rather slender, with a lasting gray fuzz.
      habitat: Silty terraces, wet flatwoods and stream bottoms that flood briefly in winter.
    similar:
      Quercus stellata: Grows on dry uplands, with broad, square-lobed, cross-shaped leaves.
      Quercus lyrata: Twigs are hairless, and the cup almost encloses the acorn.
  - id: 478
    latin: Quercus sinuata
    name: Durand oak
    other_names: [Bastard oak, Bigelow oak, White shin oak, Durand white oak]
    synonyms: [Quercus durandii, Quercus breviloba]
    states: AL AR FL GA LA MS NC OK SC TX
    frequency: occasional
    plant: {habit: [tree, shrub], form: round, height_ft: [8, 90], spread: 0.75}
    leaf: {type: [simple, pinnate-lobed, tip-lobed], persistence: deciduous, length_in: [1.2, 5], outline: [obovate, oblanceolate, oblong], ratio: 2.1, margin: [wavy, entire, scalloped], tip: round, base: wedge, stalk: 0.05, lobes: [3, 7], lobe_tip: round, sinus: 0.18, color: green, underside: [pale, white-felt, green], autumn: red-brown, details: glossy}
    flower: {size_in: 2}
    fruit: {size_in: 0.55, ratio: 1.15, cup: 0.18}
    bark: {type: scaly, color: light-gray, twig: gray-brown}
    account:
      look_for: Blunt, irregularly wavy leaves, silvery beneath, with pale, flaking bark and acorns on nearly flat cups.
      description: This lime-loving white oak comes in two forms. From eastern Texas to the Carolinas it is a tall and uncommon tree of river bluffs and prairie soils. In central Texas and Oklahoma it is the abundant Bigelow or shin oak, which makes thickets of thin, shaggy trunks on rocky hilltops, where black-capped vireos nest. Golden-cheeked warblers forage in the taller stands, where it mixes with old Ashe junipers.
      size: The eastern tree reaches 50 to 90 ft; the western form is mostly 8 to 20 ft.
      leaves: Alternate and 1¼ to 5 in long, broadest toward the tip, unlobed or with a few low, rounded lobes. Those grown in shade are green beneath.
      flowers: Yellow-green catkins about 2 in long, in March and April.
      fruit: A shiny, roundish acorn about ½ in long, held only at its base and ripe in one season.
      bark: Light gray to almost white, peeling in thin strips.
      twigs: Gray-brown and smooth, with small, rounded buds.
      habitat: Limestone hills, chalky prairies, and rich bottoms on limy clay.
    similar:
      Quercus austrina: Leaves are always green beneath and more clearly lobed, and the cup is deeper.
      Quercus laceyi: Leaves are smoky blue and hairless.
      Quercus nigra: Bark is dark and tight, and the leaves often end in a bristle.
  - id: 479
    latin: Quercus stellata
    name: Post oak
    other_names: [Iron oak, Cross oak]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD MO MS NC NJ NY OH OK PA RI SC TN TX VA WV
    frequency: common
    plant: {habit: tree, form: round, height_ft: [30, 80], spread: 0.92, details: crooked}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [2, 7], outline: obovate, ratio: 1.3, margin: entire, base: wedge, stalk: 0.11, lobes: [3, 7], lobe_tip: round, sinus: 0.62, color: dark, underside: [hairy, rusty, pale], autumn: brown, details: glossy}
    flower: {size_in: 3}
    fruit: {size_in: 0.65, ratio: 1.25, cup: 0.4}
    bark: {type: furrowed, color: gray, twig: tan}
    account:
      look_for: Thick, dark leaves shaped like a cross, with two large, squarish side lobes.
      description: A slow, drought-hardy oak with stout, twisting limbs and a dense crown. Its rot-resistant wood was the first choice for fence posts. Because the trees were too short and crooked for sawmills, many uncut stands remain in the Cross Timbers of Texas and Oklahoma, with trunks 200 to 400 years old. It dies readily when building work disturbs its roots.
      size: Usually 30 to 60 ft tall, seldom 80 ft, with a trunk 1 to 2½ ft thick.
      leaves: Alternate, leathery and 2 to 7 in long, normally with five bristleless lobes, sometimes three or seven. Star-shaped hairs make them slightly scratchy above and gray or tawny beneath.
      flowers: Hairy yellow catkins 2 to 4 in long, from March to May.
      fruit: An egg-shaped acorn ½ to ¾ in long, a third to half covered by a thin-scaled bowl and ripe the first fall.
      bark: Gray, with narrow, cross-broken ridges, tighter and darker than that of white oak.
      twigs: Stout and coated in yellowish gray fuzz, with short, blunt buds.
      habitat: Dry ridges, sandy plains, glade margins and hardpan flats.
    similar:
      Quercus margaretta: A scrubby tree of deep sand, with hairless twigs and smaller, round-lobed leaves.
      Quercus alba: Leaves are hairless, with 7 to 9 narrow lobes.
      Quercus marilandica: Bark is black and blocky, and the leaves are widest at the bristled tip.
  - id: 480
    latin: Quercus texana
    name: Nuttall oak
    other_names: [Nuttall's oak, Red River oak, Striped oak]
    synonyms: [Quercus nuttallii]
    states: AL AR IL KY LA MO MS OK TN TX
    frequency: occasional
    plant: {habit: tree, form: oval, height_ft: [60, 110], spread: 0.66, details: buttressed}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [3, 8], outline: [elliptic, obovate, ovate], ratio: 1.4, margin: [coarse, entire], base: wedge, stalk: 0.28, lobes: [5, 11], lobe_tip: bristle, sinus: 0.8, color: dark, underside: green, autumn: red}
    flower: {size_in: 3}
    fruit: {size_in: 1, ratio: 1.5, cup: 0.44}
    bark: {type: furrowed, color: gray-brown, twig: gray-brown, relief: fine}
    account:
      look_for: A tree like pin oak in southern backswamps, but with oblong, dark-striped acorns in deep, goblet-shaped cups.
      description: Overlooked by foresters until 1927, this is nonetheless one of the chief red oaks of the Mississippi Delta. It grows fast on wet clay and is much planted, both to restore bottomland forest and to shade streets. The acorns drop gradually from fall into February, feeding ducks and deer after other crops are gone. Older books apply its Latin name to Texas red oak.
      size: Usually 60 to 90 ft tall, up to 110 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate and 3 to 8 in long, with 5 to 11 narrow, bristle-tipped lobes, often staggered, between wide gaps. They have hair tufts beneath and turn orange-red late.
      flowers: Yellow-green catkins about 3 in long, in March and April.
      fruit: About ¾ to 1¼ in long, in a thin cup drawn down to a stubby base, maturing the second year.
      bark: Gray-brown and smooth for many years, then shallowly fissured.
      twigs: Slender, hairless and red-brown to gray, with gray-brown, slightly angled buds.
      habitat: Poorly drained flats and low floodplains that hold water in winter.
    similar:
      Quercus palustris: Acorns are round and about ½ in long, in flat saucers.
      Quercus shumardii: Leaf lobes carry more bristles, and the cup is thick and shallow.
  - id: 481
    latin: Quercus tomentella
    name: Island oak
    other_names: [Island live oak, Channel Island oak]
    states: CA
    frequency: scarce
    rare: true
    plant: {habit: tree, form: round, height_ft: [20, 65], spread: 0.8, density: dense}
    leaf: {type: simple, persistence: evergreen, length_in: [2, 4], outline: [oblong, elliptic, lance, ovate], ratio: 2, margin: [toothed, scalloped, entire], tip: [acute, round], base: round, veins: straight, stalk: 0.11, color: dark, underside: [hairy, white-felt], details: [glossy, rolled]}
    flower: {size_in: 2.5}
    fruit: {size_in: 1.1, ratio: 1.35, cup: 0.3, details: [hairy, warty]}
    bark: {type: scaly, color: gray, twig: red-brown}
    account:
      look_for: Glossy, dark evergreen leaves corrugated by parallel veins and woolly beneath, on an island ridge or canyon tree.
      description: Fossils show that this oak once grew on the mainland, but it now survives only on five of California's Channel Islands and on Mexico's Guadalupe Island. Its groves comb water from the fog, which drips to the ground beneath. Many are clones, with roots laid bare by past overgrazing.
      size: Usually 20 to 40 ft tall, reaching 65 ft out of the wind.
      leaves: Alternate, leathery and 2 to 4 in long, usually with low, evenly spaced teeth, and grayish tan underneath.
      flowers: Downy yellowish catkins 2 to 3 in long, in April and May.
      fruit: A broad, blunt acorn ¾ to 1⅜ in long in a thick, felted cup, ripening in two years.
      bark: Gray to reddish brown, becoming scaly and furrowed.
      twigs: Red-brown under dense, short wool.
      habitat: Moist canyons, north slopes and foggy ridgetops, up to about 2,000 ft.
    similar:
      Quercus chrysolepis: Leaves are smaller and flat, without sunken parallel veins.
      Quercus agrifolia: Leaves are cupped and spiny, with hair only in tufts beneath.
  - id: 482
    latin: Quercus toumeyi
    name: Toumey oak
    other_names: [Toumey's oak]
    states: AZ NM TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [4, 25], spread: 1.1, density: dense}
    leaf: {type: simple, persistence: [evergreen, deciduous], length_in: [0.5, 1.2], outline: [elliptic, oblong, lance, ovate], ratio: 2.1, margin: [entire, spiny, toothed], tip: [acute, round], base: round, veins: faint, stalk: 0.11, color: yellow-green, underside: [green, pale, hairy], details: glossy}
    flower: {size_in: 0.9}
    fruit: {size_in: 0.5, ratio: 1.6, cup: 0.35}
    bark: {type: scaly, color: dark-gray, twig: brown}
    account:
      look_for: A shrubby border oak crowded with tiny, pointed, shiny yellow-green leaves.
      description: Its leaves are so small that the plant might be taken for a manzanita or a boxwood until acorns appear. It is locally plentiful on volcanic rock in southeastern Arizona, as among the pinnacles of the Chiricahua Mountains, and barely reaches New Mexico and Texas. The name honors the forester James Toumey.
      size: Usually 4 to 12 ft tall, occasionally a tree of 25 ft.
      leaves: Alternate and ½ to 1¼ in long, smooth-edged or with a few sharp teeth, and dull grayish and lightly hairy beneath. They yellow and are replaced in spring.
      flowers: Few-flowered catkins about 1 in long, in April or May.
      fruit: A light brown, nearly stalkless acorn about ½ in long, ripe by late summer.
      bark: Dark gray, thin and flaky.
      twigs: Fine, brownish and downy.
      habitat: Rocky slopes in chaparral and open oak woodland, at about 4,000 to 7,000 ft.
    similar:
      Quercus turbinella: Leaves are dull gray-green and spiny all around.
      Quercus emoryi: A larger tree with blocky bark and leaves twice as long.
      Arctostaphylos pungens: Bark is smooth and mahogany red, and the fruit is a berry.
  - id: 483
    latin: Quercus turbinella
    name: Shrub live oak
    other_names: [Sonoran scrub oak, Turbinella oak, Scrub live oak]
    synonyms: [Quercus dumosa var. turbinella]
    states: AZ CA CO NM NV TX UT
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [3, 15], spread: 1.35, density: dense}
    leaf: {type: simple, persistence: evergreen, length_in: [0.6, 1.5], outline: [elliptic, ovate], ratio: 1.6, margin: [spiny, toothed], tip: [bristle, acute], base: heart, stalk: 0.1, color: gray-green, underside: [pale, hairy]}
    flower: {size_in: 1}
    fruit: {size_in: 0.75, ratio: 1.9, cup: 0.27, details: stalked}
    bark: {type: scaly, color: gray, twig: gray-brown}
    account:
      look_for: A dense, dusty blue-gray shrub with small, flat, holly-like leaves and slim acorns on stalks.
      description: The backbone of Arizona's chaparral, covering mile after mile of rough country below the Mogollon Rim, and common in the canyons of Zion. Its deep roots and buried crown outlast both drought and fire. Crosses with Gambel oak produce shrubs with larger, wavy-lobed leaves.
      size: Usually 3 to 8 ft tall, now and then a small tree of 15 ft.
      leaves: Alternate, evergreen, stiff and ⅝ to 1½ in long, with a fine spine on every tooth. They are waxy above and minutely yellowish-hairy beneath.
      flowers: Yellow-green catkins about 1 in long, from March to June according to elevation.
      fruit: A yellowish brown acorn ½ to 1 in long in a shallow, top-shaped cup, dropping in late summer.
      bark: Gray and fissured into small scales.
      twigs: Reddish brown beneath a gray fuzz.
      habitat: Dry hillsides, slickrock and pinyon and juniper woodland, mostly from 3,000 to 7,000 ft.
    similar:
      Quercus palmeri: Leaves are rounder and strongly crinkled, and the cup is wide, loose and golden.
      Quercus pungens: Leaves are shiny, wavy and rough like sandpaper.
      Berberis fremontii: The spiny blades are leaflets of a compound leaf, and it bears yellow flowers and berries.
  - id: 484
    latin: Quercus vacciniifolia
    name: Huckleberry oak
    synonyms: [Quercus vaccinifolia, Quercus chrysolepis var. vacciniifolia]
    states: CA NV OR
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [1, 5], spread: 2.2, density: dense}
    leaf: {type: simple, persistence: evergreen, length_in: [0.5, 1.4], outline: [oblong, elliptic, ovate], ratio: 2.2, margin: [entire, toothed], tip: [acute, round], base: round, veins: faint, stalk: 0.2, color: gray-green, underside: pale}
    flower: {size_in: 1.2}
    fruit: {size_in: 0.55, ratio: 1.3, cup: 0.27}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: A low, sprawling shrub on high granite, with small, plain, leathery leaves and little round acorns.
      description: Few hikers in the Sierra Nevada realize that the knee-deep brush beside the trail is an oak. Its limber stems flatten under the snowpack and flow over ledges in broad mats. Round, red-speckled wasp galls on the twigs are easily mistaken for berries.
      size: From 1 to 5 ft tall and several times as wide.
      leaves: Alternate, evergreen and ½ to 1⅜ in long, almost always untoothed, dull gray-green above and waxy whitish green beneath.
      flowers: Slim yellowish catkins about 1 in long, from May to July.
      fruit: An egg-shaped acorn about ½ in long in a thin, shallow cup, ripe in its second fall.
      bark: Smooth, thin and gray.
      twigs: Slender, flexible and nearly hairless, with buds grouped at the tip.
      habitat: Rocky ridges and openings in conifer forest from 3,000 to 9,500 ft, including serpentine in the Klamath Mountains.
    similar:
      Quercus chrysolepis: Leaves are larger, often spiny and golden beneath when young, and the cup is thick.
      Chrysolepis sempervirens: Leaves are rusty gold beneath, and the fruit is a spiny bur.
      Arctostaphylos nevadensis: Stems are smooth and red, and the leaves are equally green on both sides.
  - id: 485
    latin: Quercus vaseyana
    name: Vasey oak
    other_names: [Vasey shin oak, Sandpaper oak]
    synonyms: [Quercus pungens var. vaseyana]
    states: TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [3, 35], spread: 0.95, stems: 4}
    leaf: {type: [simple, pinnate-lobed], persistence: [evergreen, deciduous], length_in: [0.8, 2.5], outline: [oblong, lance], ratio: 2.4, margin: [coarse, toothed, entire], tip: [acute, round], base: wedge, stalk: 0.1, lobes: [5, 11], lobe_tip: pointed, sinus: 0.2, color: green, underside: [green, hairy], details: glossy}
    flower: {size_in: 1.2}
    fruit: {size_in: 0.5, ratio: 1.3, cup: 0.28, details: warty}
    bark: {type: scaly, color: gray-brown, twig: gray-brown}
    account:
      look_for: A shaggy-barked little oak with narrow, glossy, nearly flat leaves edged by a few short-pointed teeth.
      description: It forms thickets on the dry western side of the Edwards Plateau and along the Devils and lower Pecos rivers, growing into a graceful small tree where a canyon gives it water. Older guides treat it as a smooth-leaved variety of sandpaper oak.
      size: Commonly 3 to 20 ft tall, up to 35 ft.
      leaves: Alternate and ¾ to 2½ in long, with 3 to 5 teeth or shallow lobes on a side, rarely none, and fine down beneath. Most stay green until spring.
      flowers: Short, hairy, pale catkins, in March and April.
      fruit: A glossy, light brown acorn about ½ in long in a shallow, warty cup.
      bark: Gray-brown, peeling in long, thin strips.
      twigs: Slender, reddish to gray and lightly fuzzy.
      habitat: Limestone hills, rimrock and canyon slopes, mostly from 1,000 to 3,500 ft.
    similar:
      Quercus pungens: Leaves are crinkled, spiny and gritty to the touch.
      Quercus sinuata: Leaves are blunt, with rounded lobes or waves, and drop in fall.
      Quercus fusiformis: Leaves are mostly untoothed and gray beneath, and the bark is dark and hard.
  - id: 486
    latin: Quercus velutina
    name: Black oak
    other_names: [Eastern black oak, Yellowbark oak, Quercitron oak]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: tree, form: irregular, height_ft: [50, 100], spread: 0.78}
    leaf: {type: pinnate-lobed, persistence: deciduous, length_in: [4, 10], outline: [obovate, ovate], ratio: 1.35, margin: [coarse, entire], base: flat, stalk: 0.3, lobes: [5, 9], lobe_tip: bristle, sinus: 0.6, color: dark, underside: [hairy, rusty, green], autumn: red-brown, details: glossy}
    flower: {size_in: 5}
    fruit: {size_in: 0.7, ratio: 1.2, cup: 0.5, details: fringed}
    bark: {type: blocky, color: dark-gray, inner: orange, twig: red-brown, relief: coarse}
    account:
      look_for: Large, angled, gray-woolly buds, glossy bristle-tipped leaves, and acorn cups with a loose, shaggy rim.
      description: A common upland oak with a dark trunk and an uneven, open crown. Its orange-yellow inner bark, sometimes visible deep in the furrows, was once exported as a dye called quercitron. The foliage is notoriously variable, deeply cut in the sunny treetop but huge and barely lobed on shaded saplings.
      size: Usually 50 to 80 ft tall, up to 100 ft, with a trunk 2 to 3½ ft thick.
      leaves: Alternate, leathery and 4 to 10 in long, with 5 to 9 lobes and a yellowish stalk. The underside has a coppery scurf that rubs off by late summer. Fall color is dull red to yellow-brown.
      flowers: Hairy catkins 4 to 6 in long, in April or May with the velvety crimson new leaves.
      fruit: An often striped acorn ½ to ¾ in long, half covered by dull, downy scales and ripe in two years.
      bark: Nearly black and thick, with ridges broken crosswise into rough blocks.
      twigs: Stout and red-brown, with pointed buds up to ½ in long.
      habitat: Dry slopes, ridges, sandy plains and old dunes.
    similar:
      Quercus rubra: Leaves are dull, buds are nearly hairless, and the large acorn sits in a flat saucer.
      Quercus coccinea: Buds are pale-haired only at the tip, and the cup scales are tight and shiny.
      Quercus falcata: Leaves have a long, narrow end lobe and a lasting felt beneath.
  - id: 487
    latin: Quercus virginiana
    name: Southern live oak
    other_names: [Live oak, Virginia live oak]
    states: AL FL GA LA MS NC SC TX VA
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [15, 80], spread: 1.7, bare_trunk: 0.15, density: dense, details: [massive, crooked]}
    leaf: {type: simple, persistence: evergreen, length_in: [1.5, 4], outline: [elliptic, obovate, oblong], ratio: 2.4, margin: [entire, toothed], tip: [round, acute], base: wedge, veins: faint, stalk: 0.07, color: dark, underside: [pale, white-felt, hairy], details: glossy}
    flower: {size_in: 2.5}
    fruit: {color: [brown, black, green], size_in: 0.85, ratio: 1.7, cup: 0.33, count: 2, details: stalked}
    bark: {type: blocky, color: dark-brown, twig: gray}
    account:
      look_for: A short, huge trunk with long, sweeping limbs, and stiff, oblong evergreen leaves that are gray beneath.
      description: The emblem of the coastal South, often twice as wide as it is tall and draped with Spanish moss and resurrection fern. It withstands hurricanes and salt spray, and its dense, naturally curved timbers framed warships such as the Constitution. The old leaves shower down in early spring just as the new ones open.
      size: Usually 35 to 60 ft tall, sometimes 80 ft, with a trunk 3 to 7 ft thick and a crown that can exceed 120 ft across. On harsh sites it stays a shrub.
      leaves: Alternate, glossy and 1½ to 4 in long, blunt and without a bristle. The edges are smooth, though summer shoots and sprouts may have a few sharp teeth.
      flowers: Yellow catkins 2 to 3 in long, in March or April.
      fruit: A blackish brown acorn ¾ to 1 in long in a goblet-shaped cup, one to five on a stalk, ripe the first fall.
      bark: Dark brown, thick and furrowed, becoming blocky.
      twigs: Thin and gray-downy, with very small, round buds.
      habitat: Maritime forests, hammocks, marsh edges and river levees on the lower Coastal Plain; widely planted inland.
    similar:
      Quercus geminata: Leaves are strongly rolled under, with deeply sunken veins.
      Quercus hemisphaerica: Leaves are thinner, bristle-tipped and shiny green beneath.
      Quercus fusiformis: A smaller, grove-forming tree of inland Texas, with spindle-shaped acorns.
  - id: 488
    latin: Quercus wislizeni
    name: Interior live oak
    other_names: [Sierra live oak]
    synonyms: [Quercus wislizenii]
    states: CA
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [8, 70], spread: 1.1, stems: 3, bare_trunk: 0.14, density: dense}
    leaf: {type: simple, persistence: evergreen, length_in: [1, 2.8], outline: [elliptic, lance, oblong], ratio: 2, margin: [entire, spiny], tip: [acute, bristle], base: round, stalk: 0.22, color: dark, underside: green, details: glossy}
    flower: {size_in: 2}
    fruit: {size_in: 1.2, ratio: 2.5, cup: 0.42}
    bark: {type: furrowed, color: dark-gray, twig: brown}
    account:
      look_for: Flat, stiff evergreen leaves, shiny and hairless on both sides, with either smooth or spiny edges.
      description: In the Sierra foothills this is the dark, dense, often many-trunked oak that stands out among pale blue oaks and gray pines. Thin bark leaves it easily killed to the ground by fire, but it sprouts at once. In chaparral and the mountains of southern California it usually stays a shrub. Deer browse the foliage all year.
      size: Trees are 25 to 70 ft tall and as broad; the shrub form is about 8 to 15 ft.
      leaves: Alternate, pointed and 1 to 2¾ in long, deep green above and yellower beneath. Each lasts about two years.
      flowers: Yellow-green catkins 1 to 3 in long, from March to May.
      fruit: A narrow, pointed, often streaked acorn 1 to 1½ in long, seated deep in a thin-scaled cup. It ripens in the second fall.
      bark: Smooth and gray when young, later blackish and shallowly checked.
      twigs: Slender, stiff and brown, with pointed, glossy buds.
      habitat: Foothill slopes, canyons and valley edges, mostly below 5,000 ft and higher in the south.
    similar:
      Quercus agrifolia: Leaves are cupped, with tufts of hair in the vein angles beneath.
      Quercus chrysolepis: Leaves are golden or dull gray-blue beneath, and the cup is thick and woolly.
      Quercus berberidifolia: Leaves are smaller and dull beneath, and the cup is knobby.
