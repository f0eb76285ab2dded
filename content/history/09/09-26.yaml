- id: 1597-fall-of-namwon
  year: 1597
  calendar: gregorian
  lunarDate: { year: 1597, month: 8, day: 16 }
  placeIds: [tour-126397]
  source:
    dataset: kowiki-article
    reference: 이복남
  texts:
    ko:
      title: 남원성이 함락되다
      summary: 조선군과 명군이 지키던 남원성이 일본의 대군에 함락되어 군사와 주민 만여 명이 목숨을 잃었습니다. 성 밖의 광한루도 이때 불탔고, 지금의 누각은 17세기에 다시 지은 것입니다.
    en:
      title: Namwon falls
      summary: A large Japanese army stormed Namwon, and about ten thousand Korean and Ming defenders and townspeople were killed. Gwanghallu Pavilion, just outside the walls, was burned in the same campaign and rebuilt in the seventeenth century.
    ja:
      title: 南原城の陥落
      summary: 朝鮮軍と明軍が守る南原城が日本の大軍に落とされ、兵士と住民およそ一万人が命を落としました。城外の広寒楼もこの戦乱で焼け、17世紀に再建されました。
    zh-Hans:
      title: 南原城陷落
      summary: 朝鲜与明朝军队据守的南原城被日本大军攻破，军民约一万人遇难。城外的广寒楼也毁于这场战火，17世纪才得以重建。
    es:
      title: Cae Namwon
      summary: Un gran ejército japonés asaltó Namwon, y murieron unos diez mil vecinos y defensores coreanos y Ming. El pabellón Gwanghallu, extramuros, ardió en esa campaña y se reconstruyó en el siglo diecisiete.
    pt:
      title: A queda de Namwon
      summary: Um grande exército japonês tomou Namwon, e morreram cerca de dez mil moradores e defensores coreanos e Ming. O pavilhão Gwanghallu, fora dos muros, queimou nessa campanha e foi refeito no século dezessete.
    vi:
      title: Thành Namwon thất thủ
      summary: Đại quân Nhật hạ thành Namwon, khoảng một vạn dân cùng quân Joseon và quân Minh thiệt mạng. Lầu Gwanghallu ngoài thành cũng cháy trong chiến dịch ấy và được dựng lại vào thế kỷ 17.
    th:
      title: นัมวอนแตก
      summary: ทัพใหญ่ญี่ปุ่นตีเมืองนัมวอนแตก ชาวเมืองกับทหารเกาหลีและหมิงเสียชีวิตราวหนึ่งหมื่นคน ศาลาควังฮัลลูนอกกำแพงถูกเผาในศึกเดียวกันและสร้างใหม่ในคริสต์ศตวรรษที่ 17
    id:
      title: Namwon jatuh
      summary: Pasukan besar Jepang merebut Namwon, menewaskan sekitar sepuluh ribu warga serta prajurit Korea dan Ming. Paviliun Gwanghallu di luar tembok ikut terbakar dan dibangun kembali pada abad ketujuh belas.
