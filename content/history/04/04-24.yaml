- id: 1484-record-of-changgyeonggung
  year: 1484
  calendar: gregorian
  lunarDate: { year: 1484, month: 3, day: 20 }
  placeIds: [tour-126511]
  source:
    dataset: annals
    reference: wia_11503020_001
  texts:
    ko:
      title: 새 궁궐 창경궁의 기록
      summary: 학자 김종직이 완공을 앞둔 창경궁의 내력을 적은 글을 지어 성종에게 바쳤습니다. 왕실의 대비들을 모시려고 지은 이 궁은 다른 궁과 달리 정전이 동쪽을 바라봅니다.
    en:
      title: An essay for a new palace
      summary: The scholar Kim Jong-jik presented King Seongjong with an account of the building of Changgyeonggung, then nearing completion. The palace was made as a home for the dowager queens, and unlike the others its throne hall faces east.
    ja:
      title: 新しい宮殿、昌慶宮の記
      summary: 学者の金宗直が、完成間近の昌慶宮の由来を記した文章を成宗に献上しました。大妃たちの住まいとして建てられたこの宮殿は、ほかと異なり正殿が東を向いています。
    zh-Hans:
      title: 为新宫作记
      summary: 学者金宗直撰写《昌庆宫记》，向成宗记述这座即将完工的宫殿的由来。昌庆宫是为奉养几位大妃而建，与其他宫殿不同，它的正殿朝向东方。
    es:
      title: Una crónica para un palacio nuevo
      summary: El erudito Kim Jong-jik presentó al rey Seongjong una crónica de la construcción de Changgyeonggung, ya casi terminado. El palacio se hizo para las reinas viudas y, a diferencia de los demás, su salón del trono mira al este.
    pt:
      title: Uma crônica para um palácio novo
      summary: O erudito Kim Jong-jik entregou ao rei Seongjong um relato da construção de Changgyeonggung, já quase pronto. O palácio foi feito para as rainhas viúvas e, ao contrário dos outros, sua sala do trono é voltada para o leste.
    vi:
      title: Bài ký cho cung điện mới
      summary: Học giả Kim Jong-jik dâng vua Seongjong bài ký về việc xây Changgyeonggung, khi ấy sắp hoàn thành. Cung được dựng làm nơi ở cho các đại phi, và khác với những cung khác, chính điện quay về hướng đông.
    th:
      title: บันทึกแด่พระราชวังใหม่
      summary: ปราชญ์คิมจงจิกถวายบันทึกการสร้างพระราชวังชางกยองกุงซึ่งใกล้เสร็จแด่พระเจ้าซองจง วังนี้สร้างเป็นที่ประทับของเหล่าพระพันปี และต่างจากวังอื่นตรงที่ท้องพระโรงหันไปทางตะวันออก
    id:
      title: Catatan untuk istana baru
      summary: Cendekiawan Kim Jong-jik mempersembahkan kepada Raja Seongjong catatan pembangunan Changgyeonggung yang hampir rampung. Istana ini dibuat sebagai kediaman para ibu suri, dan tidak seperti istana lain, balairungnya menghadap ke timur.
