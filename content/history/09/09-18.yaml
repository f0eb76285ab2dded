- id: 1418-sejong-enthroned
  year: 1418
  calendar: gregorian
  lunarDate: { year: 1418, month: 8, day: 10 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: wca_11808010_001
  texts:
    ko:
      title: 세종, 왕위에 오르다
      summary: 태종의 셋째 아들이 세자가 된 지 두 달 만에 왕위를 물려받았습니다. 경복궁 근정전에서 즉위한 이 스물한 살의 임금이 훗날 한글을 만든 세종입니다.
    en:
      title: Sejong takes the throne
      summary: King Taejong stepped aside for his third son, who had been crown prince for only two months. The twenty-one-year-old, enthroned in Geunjeongjeon Hall at Gyeongbokgung Palace, would be remembered as Sejong the Great, creator of Hangeul.
    ja:
      title: 世宗の即位
      summary: 太宗が、世子となってわずか二か月の三男に位を譲りました。景福宮の勤政殿で即位した二十一歳の王が、後にハングルを作る世宗です。
    zh-Hans:
      title: 世宗即位
      summary: 太宗把王位传给了当上世子仅两个月的第三子。这位在景福宫勤政殿即位的二十一岁君主，就是后来创制韩文的世宗。
    es:
      title: Sejong sube al trono
      summary: El rey Taejong abdicó en su tercer hijo, heredero desde hacía solo dos meses. El joven de veintiún años, entronizado en el salón Geunjeongjeon del Palacio Gyeongbokgung, sería Sejong el Grande, creador del hangul.
    pt:
      title: Sejong sobe ao trono
      summary: O rei Taejong abdicou em favor do terceiro filho, herdeiro havia só dois meses. O jovem de vinte e um anos, entronizado no salão Geunjeongjeon do Palácio Gyeongbokgung, seria Sejong, o Grande, criador do hangul.
    vi:
      title: Vua Sejong lên ngôi
      summary: Vua Taejong nhường ngôi cho người con thứ ba mới làm thế tử hai tháng. Vị vua hai mươi mốt tuổi đăng quang ở điện Geunjeongjeon trong Cung điện Gyeongbokgung ấy là Sejong Đại đế, người tạo ra chữ Hangeul.
    th:
      title: พระเจ้าเซจงขึ้นครองราชย์
      summary: พระเจ้าแทจงสละราชย์ให้โอรสองค์ที่สามซึ่งเป็นรัชทายาทเพียงสองเดือน กษัตริย์วัยยี่สิบเอ็ดที่ขึ้นครองราชย์ ณ ท้องพระโรงคึนจองจอนในพระราชวังคยองบกกุงคือพระเจ้าเซจงมหาราช ผู้ประดิษฐ์อักษรฮันกึล
    id:
      title: Sejong naik takhta
      summary: Raja Taejong menyerahkan takhta kepada putra ketiganya, yang baru dua bulan menjadi putra mahkota. Pemuda dua puluh satu tahun yang dinobatkan di Balai Geunjeongjeon di Istana Gyeongbokgung itu adalah Sejong yang Agung, pencipta Hangeul.
