- id: 1986-changgyeonggung-reopens
  year: 1986
  calendar: gregorian
  placeIds: [tour-126511]
  source:
    dataset: kowiki-article
    reference: 창경궁
  texts:
    ko:
      title: 창경궁, 궁궐로 다시 문을 열다
      summary: 칠십여 년 동안 동물원과 유원지로 쓰인 창경궁이 복원을 마치고 시민에게 공개되었습니다. 동물 우리와 놀이 시설이 사라진 자리에 문정전과 회랑이 되살아났습니다.
    en:
      title: Changgyeonggung reopens as a palace
      summary: After more than seventy years as a zoo and amusement park, Changgyeonggung Palace reopened to the public in restored form. The cages and rides were gone, and its council hall and covered corridors had been rebuilt.
    ja:
      title: 昌慶宮が宮殿として再公開
      summary: 七十年余り動物園や遊園地として使われた昌慶宮が、復元を終えて公開されました。おりや遊具は取り払われ、文政殿と回廊がよみがえりました。
    zh-Hans:
      title: 昌庆宫复原开放
      summary: 被用作动物园和游乐场七十多年的昌庆宫完成复原，重新开放。兽笼和游乐设施已被拆除，文政殿与回廊得以重建。
    es:
      title: Changgyeonggung reabre como palacio
      summary: Tras más de setenta años como zoo y parque de atracciones, el Palacio Changgyeonggung reabrió restaurado. Desaparecieron jaulas y juegos, y se reconstruyeron la sala del consejo y las galerías.
    pt:
      title: Changgyeonggung reabre como palácio
      summary: Após mais de setenta anos como zoológico e parque de diversões, o Palácio Changgyeonggung reabriu restaurado. Jaulas e brinquedos sumiram, e o salão do conselho e as galerias foram reconstruídos.
    vi:
      title: Changgyeonggung mở lại với diện mạo cung điện
      summary: Sau hơn bảy mươi năm làm vườn thú và khu vui chơi, Cung điện Changgyeonggung phục dựng xong và đón khách. Chuồng thú, trò chơi biến mất, điện nghị sự cùng hành lang được xây lại.
    th:
      title: ชังกยองกุงเปิดอีกครั้งในฐานะวัง
      summary: หลังเป็นสวนสัตว์และสวนสนุกกว่าเจ็ดสิบปี พระราชวังชังกยองกุงบูรณะเสร็จและเปิดให้ชม กรงและเครื่องเล่นหายไป ท้องพระโรงว่าราชการกับระเบียงคดได้รับการสร้างใหม่
    id:
      title: Changgyeonggung dibuka lagi sebagai istana
      summary: Setelah tujuh puluh tahun lebih menjadi kebun binatang dan taman hiburan, Istana Changgyeonggung dibuka kembali usai dipugar. Kandang dan wahana lenyap, sedangkan balai sidang dan selasarnya dibangun ulang.
