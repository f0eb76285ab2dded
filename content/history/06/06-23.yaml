- id: 1659-hyojong-dies
  year: 1659
  calendar: gregorian
  lunarDate: { year: 1659, month: 5, day: 4 }
  placeIds: [tour-125573, tour-127642]
  source:
    dataset: annals
    reference: wqa_11005004_001
  texts:
    ko:
      title: 효종 승하
      summary: 청에서 8년 동안 볼모로 지낸 뒤 북벌을 꿈꾸며 군사를 기르던 효종이 창덕궁에서 갑자기 세상을 떠났습니다. 그의 능은 뒷날 여주로 옮겨져 세종의 능과 숲길로 이어져 있습니다.
    en:
      title: King Hyojong dies
      summary: King Hyojong, who had spent eight years as a hostage of the Qing and built up an army in hope of revenge, died suddenly at Changdeokgung. His tomb was later moved to Yeoju, where a woodland path links it to King Sejong's.
    ja:
      title: 孝宗が死去
      summary: 清で8年間人質として過ごし、雪辱を期して軍を養っていた孝宗が、昌徳宮で急死しました。陵はのちに驪州へ移され、世宗の陵と森の小道でつながっています。
    zh-Hans:
      title: 孝宗去世
      summary: 曾在清朝做人质八年、立志北伐而整军备战的孝宗在昌德宫猝然去世。他的陵墓后来迁到骊州，有林间小路与世宗陵相连。
    es:
      title: Muere el rey Hyojong
      summary: El rey Hyojong, rehén de los Qing durante ocho años, que preparaba un ejército con ansias de desquite, murió de repente en Changdeokgung. Su tumba se trasladó después a Yeoju, donde un sendero arbolado la une a la de Sejong.
    pt:
      title: Morre o rei Hyojong
      summary: O rei Hyojong, refém dos Qing por oito anos, que preparava um exército sonhando com a desforra, morreu de repente em Changdeokgung. Sua tumba foi depois levada a Yeoju, onde uma trilha no bosque a liga à de Sejong.
    vi:
      title: Vua Hyojong băng hà
      summary: Vua Hyojong, người làm con tin của nhà Thanh tám năm và luyện quân mong rửa hận, đột ngột qua đời ở Changdeokgung. Lăng ông về sau được dời đến Yeoju, nối với lăng vua Sejong bằng một lối đi trong rừng.
    th:
      title: พระเจ้าฮโยจงสวรรคต
      summary: พระเจ้าฮโยจงผู้เคยเป็นตัวประกันของราชวงศ์ชิงแปดปีและสร้างกองทัพหวังล้างอาย สวรรคตกะทันหันที่ชางด็อกกุง ภายหลังสุสานถูกย้ายไปยอจู และมีทางเดินในป่าเชื่อมกับสุสานพระเจ้าเซจง
    id:
      title: Raja Hyojong mangkat
      summary: Raja Hyojong, yang delapan tahun menjadi sandera Qing dan membangun tentara demi membalas, mangkat mendadak di Changdeokgung. Makamnya kemudian dipindahkan ke Yeoju dan terhubung dengan makam Raja Sejong oleh jalan setapak di hutan.
