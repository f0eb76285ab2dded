- id: 1868-court-returns-to-gyeongbokgung
  year: 1868
  calendar: gregorian
  lunarDate: { year: 1868, month: 7, day: 2 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: wza_10507002_001
  texts:
    ko:
      title: 왕실, 경복궁으로 돌아오다
      summary: 고종이 아버지 흥선대원군의 주도로 다시 지은 경복궁으로 거처를 옮겼습니다. 임진왜란 때 불탄 뒤 270년 넘게 빈터였던 으뜸 궁궐이 주인을 되찾았습니다.
    en:
      title: The court returns to Gyeongbokgung
      summary: The young King Gojong moved into Gyeongbokgung Palace, newly rebuilt under his father, the regent. The dynasty's main palace had lain in ruins for more than 270 years since it burned in the invasion of 1592.
    ja:
      title: 王室が景福宮に戻る
      summary: 若い高宗が、父の興宣大院君の主導で再建された景福宮に移りました。王朝の正宮は1592年の戦乱で焼けて以来、270年以上も廃墟のままでした。
    zh-Hans:
      title: 王室重返景福宫
      summary: 年少的高宗迁入由父亲兴宣大院君主持重建的景福宫。这座正宫自1592年毁于战火后，已荒废了270多年。
    es:
      title: La corte vuelve a Gyeongbokgung
      summary: El joven rey Gojong se instaló en el Palacio Gyeongbokgung, recién reconstruido por su padre, el regente. El palacio principal llevaba más de 270 años en ruinas desde que ardió en la invasión de 1592.
    pt:
      title: A corte volta a Gyeongbokgung
      summary: O jovem rei Gojong mudou-se para o Palácio Gyeongbokgung, recém-reconstruído por seu pai, o regente. O palácio principal estava em ruínas havia mais de 270 anos, desde o incêndio na invasão de 1592.
    vi:
      title: Triều đình trở về Gyeongbokgung
      summary: Vị vua trẻ Gojong dọn vào Cung điện Gyeongbokgung vừa được người cha nhiếp chính cho xây lại. Chính cung đã hoang phế hơn 270 năm kể từ khi bị cháy trong cuộc xâm lược năm 1592.
    th:
      title: ราชสำนักกลับสู่คยองบกกุง
      summary: พระเจ้าโคจงซึ่งยังทรงพระเยาว์ย้ายเข้าพระราชวังคยองบกกุงที่พระบิดาผู้สำเร็จราชการให้สร้างใหม่ วังหลวงแห่งนี้เป็นซากร้างมากว่า 270 ปีนับแต่ถูกเผาในการรุกราน ค.ศ. 1592
    id:
      title: Istana kembali ke Gyeongbokgung
      summary: Raja Gojong yang masih muda pindah ke Istana Gyeongbokgung yang baru dibangun ulang oleh ayahnya, sang wali raja. Istana utama itu menjadi puing lebih dari 270 tahun sejak terbakar dalam invasi 1592.
