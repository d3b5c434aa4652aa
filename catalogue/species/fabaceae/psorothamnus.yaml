shared:
  leaf: {arrangement: alternate, persistence: deciduous, margin: entire, veins: faint, color: gray-green, underside: hairy}
  flower: {type: pea, cluster: raceme}
  fruit: {type: pod, also: dry, color: [tan, brown]}
species:
  - id: 389
    latin: Psorothamnus fremontii
    name: Fremont's indigo bush
    other_names: [Fremont's dalea]
    synonyms: [Dalea fremontii]
    states: AZ CA NV UT
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [1, 6], spread: 1.3, thorns: sometimes}
    leaf: {type: pinnate, length_in: [0.4, 2], outline: [linear, elliptic, oblong], ratio: 4, tip: [round, acute], leaflets: [3, 9], leaflet_in: 0.35, scent: faint}
    flower: {color: [purple, blue, magenta], size_in: 0.35, posture: erect}
    fruit: {color: [red-brown, tan], size_in: 0.35, ratio: 1.6, cluster: raceme, details: [plump, beaked, warty]}
    bark: {color: light-gray, twig: white}
    account:
      look_for: A white-stemmed desert shrub with sparse gray leaflets and spikes of intense indigo pea flowers.
      description: For a few weeks in spring its dark blossoms make a startling contrast with its bleached branches and the red rock where it often grows. It is a familiar sight around Lake Mead and the Virgin River. By midsummer it is mostly bare.
      size: Usually 1 to 3 ft tall, sometimes 6 ft.
      leaves: Alternate and up to 2 in long, with 3 to 9 narrow, silky leaflets bearing scattered glands.
      flowers: About ⅓ in long, in loose, upright clusters 2 to 5 in long from April to June.
      fruit: A plump, beaked pod about ⅓ in long, with reddish glands that run together in lines.
      bark: Ashy gray, splitting on old stems.
      twigs: Stiff and zigzag, sometimes sharpened at the ends.
      habitat: Sandstone and limestone slopes, canyon benches and gravelly washes.
    similar:
      Psorothamnus polydenius: Twigs are peppered with orange glands, and the tiny flowers sit in round heads.
      Scutellaria mexicana: Has opposite twigs, undivided leaves and papery bladders.
  - id: 390
    latin: Psorothamnus polydenius
    name: Nevada dalea
    other_names: [Nevada indigo bush, Dotted dalea]
    synonyms: [Dalea polyadenia]
    states: CA NV UT
    frequency: occasional
    plant: {habit: shrub, form: mound, height_ft: [1.5, 5], spread: 1.5, thorns: sometimes}
    leaf: {type: pinnate, length_in: [0.25, 1], outline: [obovate, round], ratio: 1.3, tip: [round, notched], leaflets: [7, 13], leaflet_in: 0.1, scent: strong}
    flower: {color: [purple, pink, magenta], size_in: 0.2, cluster: head}
    fruit: {size_in: 0.1, ratio: 1.4, cluster: head, details: hairy}
    bark: {color: light-gray, twig: tan}
    account:
      look_for: A pale, tangled shrub whose twigs are peppered with orange dots and smell strongly of citrus.
      description: The dots are oil glands, and they leave a yellow stain on clothes that brush past. This shrub is typical of the sandy beds and beaches of vanished Ice Age lakes in western Nevada, where it can be the main cover.
      size: Mostly 1½ to 3 ft tall, up to 5 ft, and broader than high.
      leaves: Alternate and 1 in long or less, with 7 to 13 minute, rounded, hairy leaflets.
      flowers: Pinkish purple and under ¼ in long, in tight, short heads from May into summer.
      fruit: A one-seeded, downy pod hidden within the dried flower cup.
      bark: Whitish gray on the older wood.
      twigs: Forking at wide angles, velvety at first and later bare and almost spiny.
      habitat: Dunes and sandy desert flats, often with greasewood and fourwing saltbush.
    similar:
      Psorothamnus fremontii: Has longer leaflets and larger, darker flowers in open spikes.
  - id: 391
    latin: Psorothamnus spinosus
    name: Desert smoke tree
    other_names: [Smoketree, Smokethorn]
    synonyms: [Dalea spinosa]
    states: AZ CA NV
    frequency: occasional
    plant: {habit: [tree, shrub], form: irregular, height_ft: [6, 26], spread: 0.9, bare_trunk: 0.12, thorns: always, details: crooked}
    leaf: {type: [leafless, simple], length_in: [0.2, 0.9], outline: [oblanceolate, oblong, wedge], ratio: 3.5, margin: [entire, wavy, toothed], tip: round, base: wedge, stalk: 0.05, color: silver, scent: faint}
    flower: {color: [purple, blue], size_in: 0.3}
    fruit: {size_in: 0.22, ratio: 1.5, cluster: raceme, details: [plump, beaked, warty]}
    bark: {type: scaly, color: gray-brown, twig: light-gray}
    account:
      look_for: A leafless, ash-gray tree of spiny twigs that looks like a puff of smoke rising from a desert wash.
      description: Smoke trees grow almost only in the beds of washes, where floods scour their hard seeds and soak the sand. The felted twigs do the work of leaves. They cannot stand much frost.
      size: Usually 6 to 20 ft tall, rarely 26 ft, with a short, crooked trunk.
      leaves: Undivided, gland-dotted and under 1 in long, lasting only a few weeks. Seedlings have larger, toothed leaves.
      flowers: Deep violet-blue, fragrant and pealike, about ⅓ in long, covering the crown in June.
      fruit: An egg-shaped pod about ¼ in long, spotted with amber glands and usually one-seeded.
      bark: Gray-brown, furrowed and scaly on old trunks.
      twigs: Slender and silvery, with brown dots, each ending in a needle point.
      habitat: Sandy washes of the hottest low desert, mostly below 1,500 ft.
    similar:
      Castela emoryi: Has much stouter, greenish thorns and dense clumps of dry fruit.
      Parkinsonia microphylla: The bark and twigs are yellow-green, and the flowers are yellow.
