shared:
  plant: {habit: shrub}
  leaf: {arrangement: alternate, persistence: [deciduous, evergreen]}
species:
  - id: 72
    latin: Ambrosia deltoidea
    name: Triangle-leaf bursage
    other_names: [Triangle bur ragweed, Triangle bursage]
    synonyms: [Franseria deltoidea]
    states: AZ
    frequency: common
    plant: {form: mound, height_ft: [1, 3], spread: 1.4, density: dense}
    leaf: {type: simple, length_in: [0.5, 1.25], outline: [triangle, lance, ovate], ratio: 2.2, margin: [toothed, fine], tip: acute, base: wedge, stalk: 0.4, color: gray-green, underside: [white-felt, hairy], scent: faint}
    flower: {color: [yellow-green, green, yellow]}
    fruit: {type: bur, also: dry, color: [tan, yellow-green], size_in: 0.25, cluster: spike, details: spiny}
    bark: {color: dark-brown, twig: red-brown}
    account:
      look_for: A knee-high, dusty green mound with small, toothed, narrowly triangular leaves, filling the ground between saguaros.
      description: This plain shrub is often the most numerous woody plant in the Arizona Upland desert. Its crown, thick with dead twigs, shades and hides seedling cacti and paloverdes. It greens up with winter rain and looks lifeless by June.
      size: Usually 1 to 2 ft tall, seldom 3 ft, and somewhat wider.
      leaves: Mostly alternate, stalked and ½ to 1¼ in long. They begin woolly, then turn smooth and slightly sticky above while staying whitish beneath.
      flowers: Small, nodding, yellow-green heads in short spikes from December to April, shedding pollen that causes hay fever.
      fruit: A round bur about ¼ in across, bristling with flattened spines.
      bark: Dark brown and ridged on older stems.
      twigs: Thin and brittle, downy at first and later reddish brown and resinous.
      habitat: Gravelly plains and rocky foothill slopes of the Sonoran Desert, mostly at 1,000 to 3,000 ft.
    similar:
      Ambrosia dumosa: Paler overall, with tiny leaves cut into many rounded lobes.
      Encelia farinosa: Has larger, untoothed, silvery leaves and yellow daisies.
  - id: 73
    latin: Ambrosia dumosa
    name: White bursage
    other_names: [Burrobush, Burro-weed]
    synonyms: [Franseria dumosa]
    states: AZ CA NV UT
    frequency: common
    plant: {form: mound, height_ft: [0.7, 3], spread: 1.5, density: dense, thorns: sometimes}
    leaf: {type: [pinnate-lobed], length_in: [0.3, 1.5], outline: [ovate, elliptic], ratio: 1.7, margin: [scalloped, entire, toothed], tip: round, base: wedge, veins: faint, stalk: 0.3, lobes: [5, 9], lobe_tip: round, sinus: 0.85, color: silver, underside: [white-felt, hairy], scent: faint}
    flower: {color: [yellow-green, yellow, green]}
    fruit: {type: bur, also: dry, color: [tan, brown, purple], size_in: 0.25, cluster: spike, details: spiny}
    bark: {color: light-gray, twig: white}
    account:
      look_for: A low dome of bone-white twigs with tiny, gray, intricately lobed leaves, growing among creosote bushes.
      description: Together with creosote bush, this woody ragweed covers most of the hottest, driest desert valleys. It spends much of the year leafless and revives after a soaking rain. Burros and other grazers browse it readily.
      size: Typically 8 in to 2 ft tall, occasionally 3 ft, and broader than high.
      leaves: Alternate or bunched, ⅓ to 1½ in long, deeply cut, usually two or three times over, into small blunt lobes and covered in short whitish hair.
      flowers: Greenish yellow male and female heads mingle on the same short spike, from late winter through spring and sometimes in fall.
      fruit: A golden or purplish bur about ¼ in wide, with straight, sharp spines.
      bark: Pale gray, the old base splitting into separate strands.
      twigs: Stiff, white and interlaced, becoming somewhat spiny as the tips die.
      habitat: Sandy flats, gravel fans and stony slopes in the Mojave and Sonoran deserts.
    similar:
      Ambrosia deltoidea: Has dark stems and toothed, unlobed, triangular leaves.
      Artemisia spinescens: Strongly aromatic, with leaves divided like fingers and no burs.
  - id: 74
    latin: Ambrosia monogyra
    name: Singlewhorl burrobrush
    other_names: [Leafy burrobrush, Desert fragrance]
    synonyms: [Hymenoclea monogyra]
    states: AZ CA NM NV TX
    frequency: occasional
    plant: {form: broom, height_ft: [1, 13], spread: 0.8}
    leaf: {type: [simple, heath, pinnate-lobed], length_in: [0.25, 2.75], outline: linear, ratio: 25, margin: entire, tip: acute, veins: faint, stalk: 0, lobes: [3, 5], lobe_tip: pointed, sinus: 0.95, color: green, underside: green, scent: strong}
    flower: {color: [cream, white, yellow-green]}
    fruit: {type: winged, also: dry, color: [cream, white, tan], size_in: 0.18, cluster: spike}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Tall, wandlike stems with threadlike green leaves, forming feathery thickets in sandy washes.
      description: Flash floods flatten or bury this shrub, and it promptly sprouts again, trapping sand into bars as it grows. The foliage is concentrated toward the top and has a sharp, resinous odor. Its autumn bloom separates it from the spring-flowering cheesebush.
      size: From 1 to 8 ft tall, up to 13 ft beside larger channels.
      leaves: Alternate, ¼ to 2¾ in long and hardly thicker than thread, grooved on top. Lower ones sometimes fork into a few strands.
      flowers: Tiny cream heads without rays, crowded along the upper branches from August to November.
      fruit: A spindle under ¼ in long, belted by a single ring of narrow, pearly wings.
      bark: Gray-brown and lightly furrowed low on the stems.
      twigs: Slender, straight and straw-colored, bowing when in fruit.
      habitat: Arroyos, riverbeds and scoured floodplains in desert and dry grassland.
    similar:
      Ambrosia salsola: Lower and rounder, fruiting in spring with broad wings in several rows.
      Baccharis sarothroides: Has angled, nearly leafless green twigs and silky white seed fluff.
  - id: 75
    latin: Ambrosia salsola
    name: Cheesebush
    other_names: [Burrobrush, White burrobrush, Winged ragweed]
    synonyms: [Hymenoclea salsola]
    states: AZ CA NV UT
    frequency: common
    plant: {form: bushy, height_ft: [2, 7], spread: 1.4, density: sparse}
    leaf: {type: [simple, heath, pinnate-lobed], length_in: [0.75, 2], outline: linear, ratio: 22, margin: entire, tip: acute, veins: faint, stalk: 0, lobes: [3, 5], lobe_tip: pointed, sinus: 0.95, color: yellow-green, underside: green, scent: strong}
    flower: {color: [cream, yellow, white]}
    fruit: {type: winged, also: dry, color: [white, cream, pink], size_in: 0.3, cluster: spike}
    bark: {color: tan, twig: yellow}
    account:
      look_for: A loose, yellow-green bush with threadlike leaves, a cheesy smell and glistening papery fruits in spring.
      description: A fast-growing, short-lived shrub that moves into freshly disturbed desert ground. Its fruits look like tiny silvery roses and are far showier than the flowers. In summer the leaves and outer twigs dry up, leaving a straw-colored tangle.
      size: Usually 2 to 4 ft tall, sometimes 7 ft, and often wider.
      leaves: Alternate, sparse and ¾ to 2 in long, the lower ones occasionally split into three or more threads. They smell rank when rubbed.
      flowers: Small pale heads from March to May, the cuplike males set above the females on each twig.
      fruit: About ⅓ in across, with several rows of fan-shaped, translucent wings in white, yellowish or pink.
      bark: Tan to grayish and thin.
      twigs: Slim, smooth, resinous and easily snapped.
      habitat: Sandy washes, gravel fans and road shoulders up to about 6,000 ft.
    similar:
      Ambrosia monogyra: Taller and more upright, with fall fruits that bear one ring of narrow wings.
      Bebbia juncea: Has rough, nearly bare stems tipped with golden heads.
