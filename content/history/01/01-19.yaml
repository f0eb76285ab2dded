- id: 1637-ming-rite-under-siege
  year: 1637
  calendar: gregorian
  lunarDate: { year: 1636, month: 12, day: 24 }
  placeIds: [tour-125449]
  source:
    dataset: annals
    reference: wpa_11412024_001
  texts:
    ko:
      title: 포위 속의 망궐례
      summary: 청군에 에워싸인 인조가 명 황제가 있는 쪽을 향해 절하는 망궐례를 올렸습니다. 남한산성의 군사들이 추위와 굶주림에 시달리는 동안에도 조정은 명에 대한 의리를 지켰습니다.
    en:
      title: A ceremony under siege
      summary: Surrounded by the Qing army, King Injo performed the rite of bowing towards the distant Ming emperor. Even as the soldiers on the walls of Namhansanseong Fortress suffered from cold and hunger, the court held to its old allegiance.
    ja:
      title: 包囲下の望闕礼
      summary: 清軍に囲まれた仁祖が、明の皇帝のいる方角に向かって拝礼する望闕礼を行いました。南漢山城の兵が寒さと飢えに苦しむなかでも、朝廷は明への義理を守り続けました。
    zh-Hans:
      title: 围城中的望阙礼
      summary: 被清军包围的仁祖举行望阙礼，向远方的明朝皇帝遥拜。即使南汉山城的士兵饥寒交迫，朝廷仍坚守对明朝的道义。
    es:
      title: Una ceremonia en pleno asedio
      summary: Cercado por el ejército Qing, el rey Injo celebró el rito de inclinarse hacia el lejano emperador Ming. Aunque los soldados de la Fortaleza Namhansanseong padecían frío y hambre, la corte mantenía su antigua lealtad.
    pt:
      title: Uma cerimônia em pleno cerco
      summary: Cercado pelo exército Qing, o rei Injo cumpriu o rito de se curvar na direção do distante imperador Ming. Embora os soldados da Fortaleza Namhansanseong passassem frio e fome, a corte mantinha sua antiga lealdade.
    vi:
      title: Lễ bái vọng giữa vòng vây
      summary: Giữa vòng vây của quân Thanh, vua Injo làm lễ bái vọng về phía hoàng đế nhà Minh. Dù binh lính trong Thành Namhansanseong chịu đói rét, triều đình vẫn giữ nghĩa với nhà Minh.
    th:
      title: พิธีกลางวงล้อม
      summary: ขณะถูกกองทัพชิงล้อม พระเจ้าอินโจทรงประกอบพิธีถวายบังคมไปทางจักรพรรดิหมิงที่อยู่ห่างไกล แม้ทหารในป้อมนัมฮันซันซองจะทั้งหนาวและหิวโหย ราชสำนักก็ยังยึดมั่นความภักดีเดิม
    id:
      title: Upacara di tengah kepungan
      summary: Dalam kepungan tentara Qing, Raja Injo menjalankan upacara bersujud ke arah kaisar Ming yang jauh. Meski prajurit di Benteng Namhansanseong kedinginan dan kelaparan, istana tetap memegang kesetiaan lamanya.
