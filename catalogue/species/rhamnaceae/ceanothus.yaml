shared:
  plant: {habit: shrub}
  leaf: {type: simple, arrangement: alternate, persistence: evergreen, veins: three, base: round, stalk: 0.15}
  flower: {color: white, type: star, size_in: 0.17, petals: 5, cluster: panicle}
  fruit: {type: capsule, color: [brown, black], size_in: 0.18, ratio: 0.9, parts: 3, cluster: panicle}
species:
  - id: 718
    latin: Ceanothus americanus
    name: New Jersey tea
    other_names: [Redroot, Wild snowball]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: occasional
    plant: {form: mound, height_ft: [1.5, 4], spread: 1.3}
    leaf: {persistence: deciduous, length_in: [1, 4], outline: [ovate, oblong], ratio: 1.9, margin: [fine, toothed], tip: [acute, taper, round], stalk: 0.12, color: green, underside: [hairy, pale]}
    flower: {posture: erect}
    fruit: {details: cupped}
    bark: {color: brown, twig: green}
    account:
      look_for: A knee-high shrub with three-veined, egg-shaped leaves and frothy white flower clusters on long, bare stalks.
      description: Its slender stems rise from a massive red root that survives fire and browsing, and that pioneers cursed for breaking plows. The bloom draws crowds of tiny insects, and hummingbirds come to catch them. Plants of southern sandhills have much smaller leaves.
      size: Usually 1½ to 3 ft tall, seldom 4 ft, and rounded.
      leaves: Alternate, finely toothed and 1 to 4 in long, slightly wrinkled above and grayish with hair beneath.
      flowers: Tiny, with five ladle-shaped petals, in oval clusters from the upper leaf bases between May and July.
      fruit: A dark, three-lobed capsule about ⅕ in wide that bursts, leaving a silvery saucer through winter.
      bark: Brown and thin, splitting slightly near the ground.
      twigs: Yellow-green to reddish and downy, dying back at the tips.
      habitat: Dry open woods, prairies, barrens and road banks. It favors sandy or rocky soil and fades in deep shade.
    similar:
      Ceanothus herbaceus: Has narrower leaves and blooms earlier, in rounded clusters at the ends of leafy shoots.
      Spiraea alba: Leaves are narrow with one main vein, and it grows on wet ground.
  - id: 719
    latin: Ceanothus cordulatus
    name: Mountain whitethorn
    other_names: [Whitethorn ceanothus, Snow bush]
    states: CA NV OR
    frequency: common
    plant: {form: mound, height_ft: [2, 5], spread: 2.3, density: dense, thorns: always}
    leaf: {length_in: [0.4, 1.2], outline: [ovate, elliptic], ratio: 1.6, margin: [entire, fine], tip: [round, acute], color: gray-green, underside: pale}
    flower: {color: [white, cream]}
    fruit: {color: [brown, red]}
    bark: {color: light-gray, type: smooth, twig: white}
    account:
      look_for: A low, wide, flat-topped mountain shrub with whitish, spine-tipped branches and small gray-green leaves.
      description: Pressed down by deep snow each winter, whitethorn spreads into patches that are painful to cross. Its seeds lie in the forest soil for decades and sprout by the thousand after fire. In bloom it looks like a lingering drift.
      size: From 2 to 5 ft tall and up to 12 ft across.
      leaves: Alternate, evergreen and about ½ to 1 in long, dull and three-veined, with edges that are smooth or rarely minutely toothed.
      flowers: White and heavily scented, in dense clusters about 1 in long from May to July.
      fruit: A slightly crested, three-lobed capsule about ⅕ in wide, rosy and sticky before it dries.
      bark: Smooth and chalky gray.
      twigs: Rigid, widely forking and coated in pale wax.
      habitat: Open slopes and gaps in pine and fir forest, mostly at 3,000 to 9,500 ft.
    similar:
      Ceanothus leucodermis: Tall and upright, often blue-flowered, and found in lower chaparral.
      Ceanothus velutinus: Thornless, with much larger, varnished leaves.
  - id: 720
    latin: Ceanothus crassifolius
    name: Hoaryleaf ceanothus
    other_names: [Thickleaf wild lilac]
    states: CA
    frequency: common
    rare: true
    plant: {form: upright, height_ft: [5, 13], spread: 1}
    leaf: {arrangement: opposite, length_in: [0.5, 1.4], outline: [elliptic, ovate, obovate], ratio: 1.6, margin: [toothed, spiny, entire], tip: round, base: wedge, veins: faint, color: gray-green, underside: white-felt, details: rolled}
    flower: {cluster: umbel}
    fruit: {color: [brown, red-brown], size_in: 0.3, cluster: umbel, details: horned}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: Thick, paired, olive-colored leaves with white-woolly undersides and small teeth along turned-down edges.
      description: This stiff, open shrub whitens the inland mountain slopes of southern California in late winter. Fire kills it outright, and it comes back from buried seed in stands all of one age. Burns that come too close together can eliminate it.
      size: Usually 5 to 10 ft tall, reaching 13 ft.
      leaves: Opposite, evergreen and leathery, ½ to about 1¼ in long, with one main vein. One form has flat, nearly toothless leaves.
      flowers: White, often dark-centered, in small rounded bunches from January to April.
      fruit: A sticky, round capsule about ⅓ in wide with three short horns.
      bark: Gray, becoming rough on old trunks.
      twigs: White or rusty with wool, and knobbed with corky bumps at the leaf bases.
      habitat: Dry chaparral ridges and slopes below about 4,000 ft.
    similar:
      Ceanothus cuneatus: Leaves are flat, wedge-shaped and not woolly beneath.
      Ceanothus megacarpus: Has mostly alternate, untoothed leaves and larger fruit.
  - id: 721
    latin: Ceanothus cuneatus
    name: Buckbrush
    other_names: [Wedgeleaf ceanothus]
    synonyms: [Ceanothus ramulosus, Ceanothus rigidus]
    states: CA OR
    frequency: common
    plant: {form: bushy, height_ft: [3, 12], spread: 1.2, density: dense, thorns: sometimes}
    leaf: {arrangement: opposite, length_in: [0.25, 1.1], outline: [obovate, wedge, oblanceolate], ratio: 1.9, margin: [entire, toothed], tip: [round, notched], base: wedge, veins: faint, stalk: 0.08, color: gray-green, underside: [pale, hairy], details: clustered}
    flower: {color: [white, lavender, blue], cluster: umbel}
    fruit: {color: [brown, red], size_in: 0.22, cluster: umbel, details: horned}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: A rigid gray shrub with small, thick, wedge-shaped leaves in pairs on stubby side twigs.
      description: The most widespread ceanothus of the Pacific foothills makes nearly impenetrable stands that fill the air with a heavy, sweet odor in early spring. On hot days in early summer its capsules can be heard snapping open. Deer browse it and shelter in it.
      size: Usually 3 to 8 ft tall, up to 12 ft.
      leaves: Opposite, evergreen and ¼ to about 1 in long, dull and one-veined. Most are smooth-edged, but some coastal forms are toothed at the tip.
      flowers: White, or lavender to blue near the coast, in round bunches about 1 in wide from February to May.
      fruit: A capsule nearly ¼ in across with three small upright horns.
      bark: Gray and smooth, finely cracked with age.
      twigs: Stiff and almost thornlike, set at right angles, with dark corky knobs at the joints.
      habitat: Dry slopes, rocky flats and serpentine below about 6,000 ft.
    similar:
      Ceanothus pauciflorus: Leaves are grayer and often cupped, on desert-facing slopes.
      Ceanothus megacarpus: Leaves are mostly alternate, and the capsules twice as large.
  - id: 722
    latin: Ceanothus fendleri
    name: Fendler's ceanothus
    other_names: [Fendler's buckbrush]
    states: AZ CO NM SD TX UT WY
    frequency: common
    plant: {form: mound, height_ft: [1, 5], spread: 2, thorns: always}
    leaf: {persistence: [evergreen, deciduous], length_in: [0.4, 1.1], outline: [elliptic, lance, oblong, ovate, round], ratio: 2.4, margin: entire, tip: [round, acute], base: wedge, color: gray-green, underside: [hairy, pale, white-felt]}
    flower: {color: [white, pink]}
    fruit: {color: [red-brown, brown, red]}
    bark: {color: gray-brown, twig: light-gray}
    account:
      look_for: A low, thorny shrub under ponderosa pines, with narrow three-veined leaves and small white flower clusters.
      description: The common ceanothus of the southern Rockies and the Arizona high country. Deer and elk browse it so hard that it often stays a flat, prickly patch. It increases after ground fires, and its roots add nitrogen to the soil.
      size: Usually 1 to 3 ft tall, rarely 5 ft, and much wider.
      leaves: Alternate, untoothed and about ½ to 1 in long, narrowly oval to nearly round, green above and gray-silky beneath. Many last through winter.
      flowers: White or blushed pink, in short clusters at the twig ends, mainly in June and July.
      fruit: A three-lobed capsule about ⅕ in wide, glossy red before turning brown.
      bark: Grayish to reddish brown and thin.
      twigs: Gray-downy, with slender side shoots ending in sharp points.
      habitat: Open pine forest, oak brush and rocky slopes at about 5,000 to 9,500 ft.
    similar:
      Ceanothus pauciflorus: Has thick, opposite, one-veined leaves and no true thorns.
      Ceanothus herbaceus: Thornless, with longer, toothed leaves.
  - id: 723
    latin: Ceanothus herbaceus
    name: Prairie redroot
    other_names: [Inland New Jersey tea, Jersey tea, Inland ceanothus]
    synonyms: [Ceanothus ovatus]
    states: AR CO DC IA IL IN KS KY LA MA MI MN MO MT ND NE NM NY OH OK SD TN TX VA VT WI WV WY
    frequency: occasional
    plant: {form: bushy, height_ft: [1.5, 3.5], spread: 1.3}
    leaf: {persistence: deciduous, length_in: [1, 2.75], outline: [elliptic, lance, oblong], ratio: 2.8, margin: [fine, toothed], tip: [acute, round], base: wedge, stalk: 0.1, color: green, underside: [hairy, green]}
    flower: {cluster: umbel, posture: erect}
    fruit: {cluster: umbel, details: cupped}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: A low, bushy shrub with narrow, three-veined leaves and domes of tiny white flowers at the tips of leafy twigs.
      description: This is the ceanothus of the Great Plains, with scattered outposts on Great Lakes sands and eastern river ledges. It blooms about a month before New Jersey tea where the two meet. A thick, reddish rootstock carries it through prairie fires. Caterpillars of the mottled duskywing, a declining butterfly, feed on the leaves.
      size: From 1½ to 3½ ft tall, with many upright stems.
      leaves: Alternate, 1 to 2¾ in long and usually under 1 in wide, edged with fine, gland-tipped teeth.
      flowers: In short-stalked, rounded clusters about 1 in across, from March in Texas to June in the North.
      fruit: A dark brown to black, three-lobed capsule under ¼ in wide, seated on a lasting disc.
      bark: Gray-brown, with shallow splits.
      twigs: Slender and downy, tan to purplish.
      habitat: Rocky prairie hillsides, limestone glades, dunes and pine barrens.
    similar:
      Ceanothus americanus: Leaves are broader and egg-shaped, and the longer flower clusters stand on bare stalks.
  - id: 724
    latin: Ceanothus integerrimus
    name: Deerbrush
    other_names: [Deer brush, Deerbrush ceanothus]
    states: AZ CA NM OR WA
    frequency: common
    plant: {form: arching, height_ft: [3, 13], spread: 1.1}
    leaf: {persistence: [deciduous, evergreen], length_in: [0.8, 3], outline: [ovate, elliptic, oblong, lance], ratio: 1.9, margin: entire, tip: [acute, round], color: light, underside: [green, pale, hairy]}
    flower: {color: [white, blue, pink, lavender]}
    bark: {color: gray-brown, type: smooth, twig: green}
    account:
      look_for: A loose, thornless shrub with thin, smooth-edged leaves and long plumes of white or pale blue flowers.
      description: Deerbrush lines mountain roads with lilac-like sprays in early summer and can blanket the ground for years after logging or fire. Its soft foliage is among the most important summer browse for mule deer in the Sierra Nevada.
      size: Commonly 3 to 10 ft tall, sometimes 13 ft.
      leaves: Alternate and about 1 to 3 in long, usually with three veins from the base. Nearly all fall in winter.
      flowers: Sweet-scented and occasionally pink or lavender, in branching clusters 2 to 10 in long from May to July.
      fruit: A sticky, rounded capsule about ⅕ in wide that splits in three.
      bark: Greenish on young stems, aging gray-brown.
      twigs: Slender, flexible and yellow-green, often drooping.
      habitat: Openings in ponderosa pine and mixed conifer forest, up to about 7,000 ft.
    similar:
      Ceanothus sanguineus: Has toothed leaves and purplish red twigs.
      Ceanothus velutinus: Leaves are thick, sticky and finely toothed.
  - id: 725
    latin: Ceanothus leucodermis
    name: Chaparral whitethorn
    other_names: [Whitebark ceanothus]
    states: CA
    frequency: common
    plant: {form: upright, height_ft: [5, 13], spread: 1, thorns: always}
    leaf: {length_in: [0.5, 1.5], outline: [ovate, elliptic], ratio: 1.9, margin: [entire, fine], tip: [round, acute], stalk: 0.1, color: blue-green, underside: pale}
    flower: {color: [blue, lavender, white]}
    bark: {color: light-gray, type: smooth, twig: light-gray}
    account:
      look_for: A tall, thorny chaparral shrub with smooth, whitish green limbs and waxy bluish leaves.
      description: The pale bark shows from across a canyon, even when the bush is not covered in its smoky blue bloom. It sprouts from a woody base after fire, and the tender regrowth is a favorite of deer and bighorn sheep.
      size: Usually 5 to 10 ft tall, up to 13 ft.
      leaves: Alternate, evergreen and ½ to 1½ in long, three-veined and filmed with wax, with smooth or minutely toothed edges.
      flowers: Pale blue to white, in narrow clusters mostly 1 to 4 in long from April to June.
      fruit: A sticky, hornless capsule about ⅕ in wide.
      bark: Gray-green under a white coating that rubs off.
      twigs: Rigid and spreading, the short ones tapering into stout spines.
      habitat: Dry, rocky slopes of the Sierra foothills and the central and southern ranges, below about 6,500 ft.
    similar:
      Ceanothus spinosus: Has olive-green bark and glossy leaves with one main vein.
      Ceanothus cordulatus: A low, spreading, white-flowered shrub of higher forests.
  - id: 726
    latin: Ceanothus megacarpus
    name: Bigpod ceanothus
    synonyms: [Ceanothus insularis]
    states: CA
    frequency: common
    plant: {form: upright, height_ft: [5, 15], spread: 0.9, density: dense}
    leaf: {arrangement: [alternate, opposite], length_in: [0.4, 1], outline: [obovate, wedge, elliptic], ratio: 1.9, margin: entire, tip: [notched, round], base: wedge, veins: faint, color: green, underside: [pale, hairy]}
    flower: {cluster: umbel, eye: purple}
    fruit: {color: [red-brown, brown, green], size_in: 0.42, ratio: 1, cluster: umbel, details: horned}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: A tall coastal shrub with small, blunt, mostly alternate leaves and sticky, horned capsules the size of a large pea.
      description: In February its bloom lies like snow over the Santa Monica and Santa Ynez mountains. Old stands close overhead into tunnels of bare, fluted trunks. It cannot sprout after fire and depends entirely on seed.
      size: Generally 5 to 12 ft tall, occasionally 15 ft.
      leaves: Evergreen, firm and up to 1 in long, one-veined and often notched. Channel Islands plants tend to have them in pairs.
      flowers: White with a dark center, in small bunches from January to March.
      fruit: A round, reddish capsule up to ½ in wide that bursts with an audible crack.
      bark: Gray-brown, rough and ridged on old stems.
      twigs: Reddish to gray, with corky knobs beside each leaf.
      habitat: Chaparral slopes within sight of the sea, mostly below 2,500 ft.
    similar:
      Ceanothus cuneatus: Leaves are always opposite, and the capsules are half as wide.
      Ceanothus spinosus: Has green bark, thorns and pale blue flowers.
  - id: 727
    latin: Ceanothus oliganthus
    name: Hairy ceanothus
    other_names: [Jimbrush]
    synonyms: [Ceanothus sorediatus]
    states: CA
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [3, 20], spread: 0.95, thorns: sometimes}
    leaf: {length_in: [0.3, 1.6], outline: [ovate, elliptic], ratio: 1.6, margin: fine, tip: [round, acute], color: dark, underside: [hairy, pale]}
    flower: {color: [blue, purple, lavender, white], cluster: raceme}
    bark: {color: gray-brown, type: smooth, twig: red-brown}
    account:
      look_for: A tall wild lilac with deep blue flowers, round twigs and small, softly hairy, three-veined leaves.
      description: It favors the cooler side of a ridge, where it may become almost a tree among live oaks. The northern form, called jimbrush, has smoother leaves and stiff, hairless twigs that can feel thorny.
      size: Usually 3 to 10 ft tall, sometimes 20 ft.
      leaves: Alternate, evergreen and ⅓ to about 1½ in long, dark above and paler beneath, with tiny gland-tipped teeth.
      flowers: Blue to violet, now and then white, in short, rather loose clusters up to 2 in long from February to May.
      fruit: A sticky capsule about ⅕ in wide, often with a ridge on each of its three lobes.
      bark: Fairly smooth and gray-brown on the trunk and larger limbs.
      twigs: Reddish, sometimes warty, and shaggy with short hair in the typical form.
      habitat: North-facing chaparral and wooded canyons of the coastal mountains, below about 4,500 ft.
    similar:
      Ceanothus thyrsiflorus: Twigs are green and ridged lengthwise.
      Ceanothus tomentosus: Leaves are usually felted beneath, and the young twigs rusty-woolly.
  - id: 728
    latin: Ceanothus pauciflorus
    name: Desert ceanothus
    other_names: [Gregg's ceanothus, Mojave ceanothus, Desert buckbrush]
    synonyms: [Ceanothus greggii, Ceanothus vestitus]
    states: AZ CA NM NV TX UT
    frequency: common
    plant: {form: bushy, height_ft: [2, 7], spread: 1.2, density: dense, thorns: sometimes}
    leaf: {arrangement: opposite, length_in: [0.2, 0.75], outline: [elliptic, obovate], ratio: 1.7, margin: [entire, toothed], tip: [round, acute], base: wedge, veins: faint, stalk: 0.1, color: gray-green, underside: [pale, hairy]}
    flower: {color: [white, cream, blue], cluster: umbel}
    fruit: {color: [brown, green], cluster: umbel}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: An intricate gray shrub of desert mountains, with tiny, thick, often cupped leaves in pairs.
      description: The only opposite-leaved ceanothus across most of the Southwest, it grows with scrub oak and manzanita in the belt above the desert. Deer browse it year-round. Its seeds wait in the soil until a fire cracks their coats.
      size: Usually 2 to 5 ft tall, up to 7 ft.
      leaves: Opposite, evergreen and about ¼ to ¾ in long, with one main vein and either smooth edges or a few small teeth.
      flowers: Creamy white, rarely bluish, and fragrant, in little bunches along the twigs from March to May.
      fruit: A round capsule about ⅕ in wide, with tiny side horns or none.
      bark: Light gray, roughening at the base.
      twigs: Short, stiff and gray-felted, with corky swellings at the joints.
      habitat: Dry slopes in interior chaparral and pinyon-juniper woodland at about 3,000 to 7,500 ft.
    similar:
      Ceanothus fendleri: Has alternate, three-veined leaves and slender thorns.
      Ceanothus cuneatus: Leaves are flat and wedge-shaped, and the capsule is horned on top.
      Coleogyne ramosissima: Has narrower bunched leaves and four-parted yellow flowers.
  - id: 729
    latin: Ceanothus prostratus
    name: Mahala mat
    other_names: [Prostrate ceanothus]
    states: CA ID NV OR WA
    frequency: common
    plant: {form: mat, height_ft: [0.15, 0.7], spread: 5, density: dense}
    leaf: {arrangement: opposite, length_in: [0.3, 1.2], outline: [wedge, obovate, oblanceolate], ratio: 1.9, margin: [spiny, coarse, toothed], tip: [acute, bristle, round], base: wedge, veins: faint, stalk: 0.08, color: dark, underside: [pale, green], details: glossy}
    flower: {color: [blue, lavender, purple], cluster: umbel}
    fruit: {color: [red, brown], size_in: 0.33, cluster: umbel, details: horned}
    bark: {color: red-brown, twig: red-brown}
    account:
      look_for: A flat evergreen carpet of small, paired, hollylike leaves beneath pines, with blue flower puffs in spring.
      description: Its branches root as they creep, binding the soil in mats that follow every rock and hollow. Conifer seedlings often get their start in its shelter. It flowers soon after the snow melts.
      size: Only 2 to 8 in tall, but spreading as much as 8 ft.
      leaves: Opposite, stiff and glossy, ⅓ to about 1 in long, with 3 to 9 sharp teeth toward the tip.
      flowers: Blue to lavender, fading pinkish, in round clusters about 1 in wide from April to June.
      fruit: A bright red capsule about ⅓ in across, topped by three wrinkled horns.
      bark: Reddish brown, graying on the old runners.
      twigs: Trailing and tough, with small corky bumps at the leaf pairs.
      habitat: Dry, open floors of ponderosa and Jeffrey pine forest, up to about 9,000 ft.
    similar:
      Arctostaphylos nevadensis: Has alternate, untoothed leaves and urn-shaped flowers.
      Paxistima myrsinites: More upright, with finely toothed leaves and minute maroon flowers.
  - id: 730
    latin: Ceanothus sanguineus
    name: Redstem ceanothus
    other_names: [Oregon teatree]
    states: CA ID MI MT OR SD WA
    frequency: occasional
    plant: {form: upright, height_ft: [3, 10], spread: 1}
    leaf: {persistence: deciduous, length_in: [1.2, 4], outline: [ovate, elliptic], ratio: 1.5, margin: [fine, toothed], tip: [round, acute], stalk: 0.28, color: green, underside: [green, hairy, pale]}
    bark: {color: red-brown, type: smooth, twig: purple}
    account:
      look_for: Smooth purplish red stems with thin, oval, three-veined leaves and dense puffs of white flowers.
      description: This northwestern shrub springs up from long-buried seed after a forest fire, and fades away as the trees close in again. Elk depend on its twigs in winter. An isolated population grows on Michigan's Keweenaw Peninsula.
      size: From 3 to 10 ft tall, erect and loosely branched.
      leaves: Alternate, about 1¼ to 4 in long and finely toothed, neither sticky nor glossy, and dropped in fall.
      flowers: Fragrant, often on pinkish stalks, in clusters up to 4 in long from the previous year's wood, between May and July.
      fruit: A smooth, three-lobed capsule about ⅙ in wide that throws its seeds when dry.
      bark: Reddish brown, dulling to gray at the base.
      twigs: Slender, flexible and hairless, with stalked buds.
      habitat: Burns, clearings, canyon sides and open conifer woods at low to middle elevations.
    similar:
      Ceanothus velutinus: Evergreen, with thick, varnished, strongly scented leaves.
      Ceanothus integerrimus: Has untoothed leaves on green twigs.
  - id: 731
    latin: Ceanothus spinosus
    name: Greenbark ceanothus
    other_names: [Redheart, Spiny ceanothus]
    states: CA
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [7, 20], spread: 0.9, thorns: sometimes}
    leaf: {length_in: [0.6, 2], outline: [elliptic, oblong], ratio: 1.9, margin: [entire, fine], tip: [round, notched], base: wedge, veins: looping, color: green, underside: green, details: glossy}
    flower: {color: [blue, lavender, white]}
    fruit: {size_in: 0.22}
    bark: {color: green, type: smooth, twig: green}
    account:
      look_for: A treelike wild lilac with smooth olive-green bark, shiny one-veined leaves and thorn-tipped twigs.
      description: One of the largest of its kind, it arches over shaded canyon trails from Santa Barbara southward. It sprouts strongly from the base after fire. The name redheart comes from its dark red inner wood.
      size: Usually 7 to 15 ft tall, sometimes 20 ft.
      leaves: Alternate, evergreen and up to 2 in long, bright green on both sides and blunt or notched. Only those on young sprouts have teeth.
      flowers: Pale blue to almost white, in plumes up to 6 in long from February to May.
      fruit: A round, sticky capsule nearly ¼ in wide, without horns or obvious lobes.
      bark: Green for many years, finally rough and red-brown at the base.
      twigs: Long and flexible, with stiff side shoots that often end in a spine.
      habitat: Coastal canyons and moist chaparral slopes below about 3,000 ft.
    similar:
      Ceanothus leucodermis: Has whitish bark and dull, three-veined leaves.
      Ceanothus megacarpus: Thornless and gray-barked, with white flowers and horned fruit.
  - id: 732
    latin: Ceanothus thyrsiflorus
    name: Blueblossom
    other_names: [California lilac, Blue blossom ceanothus, Carmel ceanothus]
    synonyms: [Ceanothus griseus]
    states: CA OR
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [2, 25], spread: 1.1, density: dense}
    leaf: {length_in: [0.4, 2], outline: [elliptic, ovate, oblong], ratio: 2, margin: [fine, toothed], tip: [round, acute], base: wedge, color: dark, underside: [pale, green, hairy], details: glossy}
    flower: {color: [blue, lavender, white]}
    fruit: {color: [black, brown], size_in: 0.15}
    bark: {color: red-brown, type: scaly, twig: green, relief: fine}
    account:
      look_for: Clouds of blue flowers over glossy, three-veined leaves on green twigs that are ridged lengthwise.
      description: The wild lilac of the redwood coast grows quickly along roads and on logged or burned slopes. In sheltered woods it becomes a small tree, while on windy headlands it hugs the ground. Many garden varieties descend from it.
      size: Commonly 6 to 18 ft tall, ranging from 2 to 25 ft.
      leaves: Alternate, evergreen and about ½ to 2 in long, finely toothed, with veins that stand out strongly on the paler underside.
      flowers: Light to deep blue or sometimes nearly white, in dense clusters 1 to 3 in long from March to June.
      fruit: A smooth, sticky capsule about ⅙ in wide, black when ripe.
      bark: Green when young, later red-brown with fine scales.
      twigs: Angled, flexible and thornless.
      habitat: Coastal scrub, bluffs and forest openings in the fog belt, mostly below 2,000 ft.
    similar:
      Ceanothus oliganthus: Twigs are round in section and often reddish and hairy.
      Ceanothus velutinus: Has larger, aromatic leaves and white flowers.
  - id: 733
    latin: Ceanothus tomentosus
    name: Woollyleaf ceanothus
    other_names: [Ramona lilac]
    states: CA
    frequency: occasional
    plant: {form: upright, height_ft: [3, 10], spread: 1}
    leaf: {length_in: [0.4, 1.2], outline: [ovate, elliptic, round], ratio: 1.45, margin: [fine, toothed], tip: round, stalk: 0.12, color: dark, underside: [white-felt, hairy, rusty]}
    flower: {color: [blue, purple, white], cluster: raceme}
    fruit: {size_in: 0.15}
    bark: {color: gray-brown, twig: cinnamon}
    account:
      look_for: Azure flower clusters above small dark leaves that are felted beneath and rimmed with black-tipped teeth.
      description: This slender wild lilac has two separate homes, the Sierra Nevada foothills and the hills of southern California. In March it turns slopes in San Diego County blue. Southern plants have thinner wool and look gray-green under the leaf.
      size: From 3 to 10 ft tall, with an open crown.
      leaves: Alternate, evergreen and about ½ to 1 in long, dull above and usually three-veined. Each tiny tooth ends in a dark gland.
      flowers: Deep blue to nearly white, in clusters 1 to 2 in long from February to May.
      fruit: A slightly lobed capsule about ⅙ in wide, sticky when young.
      bark: Grayish or reddish brown and thin.
      twigs: Long and pliant, with rusty wool on new growth.
      habitat: Chaparral and dry woodland openings below about 5,000 ft.
    similar:
      Ceanothus oliganthus: Leaves are hairy but not matted with wool beneath.
      Ceanothus crassifolius: Has thick opposite leaves and white flowers.
  - id: 734
    latin: Ceanothus velutinus
    name: Snowbrush
    other_names: [Snowbrush ceanothus, Tobacco brush, Sticky laurel]
    states: CA CO ID MT NV OR SD UT WA WY
    frequency: common
    plant: {habit: [shrub, tree], form: mound, height_ft: [2, 20], spread: 1.7, density: dense}
    leaf: {length_in: [1.5, 3.25], outline: [elliptic, ovate], ratio: 1.5, margin: fine, tip: round, stalk: 0.25, color: dark, underside: [pale, hairy, green], scent: strong, details: glossy}
    flower: {color: [white, cream]}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: Broad, varnished, three-veined evergreen leaves that scent a hot slope with balsam and cinnamon.
      description: Snowbrush covers old burns in springy, waist-high tangles, sprouting from seed that may have lain in the soil for two centuries. Its leaves curl lengthwise in drought and cold. Branches left exposed above the winter snow often turn brown and die. Its roots restore nitrogen to the burned soil.
      size: Usually 2 to 6 ft tall and much wider; a coastal form can be a small tree of 20 ft.
      leaves: Alternate, 1½ to 3¼ in long and closely fine-toothed, sticky above and pale and usually velvety beneath.
      flowers: Creamy white, in dense, fragrant clusters 2 to 5 in long from May to August.
      fruit: A gummy, three-lobed capsule about ⅙ in wide that pops open in late summer.
      bark: Gray to reddish brown, smooth or lightly split.
      twigs: Stout, olive green to brown and thornless.
      habitat: Sunny mountainsides, clearcuts and open conifer forest, up to about 10,000 ft.
    similar:
      Ceanothus sanguineus: Has thin, dull, scentless leaves and purplish red stems.
      Arctostaphylos patula: Leaves are untoothed and one-veined, on polished red branches.
