species:
  - id: 794
    latin: Holodiscus discolor
    name: Oceanspray
    other_names: [Creambush, Rock spirea, Mountain spray, Ironwood]
    synonyms: [Holodiscus dumosus, Holodiscus microphyllus, Holodiscus boursieri]
    states: AZ CA CO ID MT NM NV OR TX UT WA WY
    frequency: common
    plant: {habit: shrub, form: arching, height_ft: [2, 18], spread: 1}
    leaf: {type: [simple, pinnate-lobed], arrangement: alternate, persistence: deciduous, length_in: [0.5, 3.5], outline: [ovate, obovate, triangle], ratio: 1.35, margin: [double, coarse, toothed], tip: [round, acute], base: wedge, veins: straight, stalk: 0.2, lobes: [7, 13], lobe_tip: [round, pointed], sinus: 0.2, color: green, underside: [hairy, pale, white-felt], autumn: orange, scent: faint}
    flower: {color: [cream, white], type: open, size_in: 0.18, cluster: panicle, petals: 5, count: 60, posture: hanging}
    fruit: {type: nutlets, color: [brown, tan], size_in: 0.08, cluster: panicle, posture: hanging, details: hairy}
    bark: {type: peeling, color: gray-brown, twig: tan, relief: fine}
    account:
      look_for: Foamy, drooping plumes of tiny cream flowers that turn brown and hang on through winter.
      description: Near the Pacific this is a tall fountain of a shrub, spilling over road banks and bluffs in early summer. On cliffs in the interior mountains it shrinks to a compact bush with small leaves and upright sprays, often called rock spirea.
      size: From 2 ft on high ledges to 12 ft or even 18 ft in coastal woods.
      leaves: Alternate and ½ to 3½ in long, with coarse teeth or shallow, toothed lobes above a smooth-edged base. They are straight-veined, pale and soft beneath, and faintly fruity in scent.
      flowers: Each under ¼ in wide, in branching clusters up to 10 in long from May to August.
      fruit: Minute, hairy, one-seeded husks, five to a flower, in rusty tan masses.
      bark: Gray-brown with pale pores, peeling thinly on old stems.
      twigs: Straight, slightly ridged and downy, maturing into very hard wood.
      habitat: Dry open forest, sea bluffs, canyons and talus, from sea level to about 11,000 ft.
    similar:
      Physocarpus capitatus: Leaves have 3 to 5 maple-like lobes, and flowers form round heads.
      Spiraea lucida: Knee-high, with hairless leaves and flat-topped flower clusters.
      Jamesia americana: Its soft, toothed leaves are opposite.
