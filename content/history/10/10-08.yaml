- id: 1895-queen-min-assassinated
  year: 1895
  calendar: gregorian
  lunarDate: { year: 1895, month: 8, day: 20 }
  placeIds: [tour-126508]
  source:
    dataset: kowiki-article
    reference: 을미사변
  texts:
    ko:
      title: 을미사변
      summary: 일본 공사의 지휘를 받은 군인과 낭인들이 새벽에 경복궁에 침입해, 러시아와 손잡으려던 명성황후를 시해했습니다. 현장인 궁 북쪽의 건청궁은 2007년에 복원되었습니다.
    en:
      title: Empress Myeongseong is assassinated
      summary: Soldiers and armed men directed by the Japanese minister broke into Gyeongbokgung Palace at dawn and killed the queen, who had sought Russian support. Geoncheonggung, the residence where she died, was rebuilt in 2007.
    ja:
      title: 明成皇后の殺害
      summary: 日本公使の指揮を受けた軍人や壮士らが未明に景福宮へ侵入し、ロシアに接近していた王妃を殺害しました。現場の乾清宮は2007年に復元されました。
    zh-Hans:
      title: 明成皇后遇害
      summary: 受日本公使指挥的军人和浪人凌晨闯入景福宫，杀害了寻求俄国支持的王妃。事发地乾清宫于2007年复原。
    es:
      title: Asesinato de la emperatriz Myeongseong
      summary: Soldados y hombres armados dirigidos por el ministro japonés asaltaron al alba el Palacio Gyeongbokgung y mataron a la reina, que buscaba apoyo ruso. Geoncheonggung, la residencia donde murió, se reconstruyó en 2007.
    pt:
      title: A imperatriz Myeongseong é assassinada
      summary: Soldados e homens armados a mando do ministro japonês invadiram de madrugada o Palácio Gyeongbokgung e mataram a rainha, que buscava apoio russo. Geoncheonggung, a residência onde ela morreu, foi reconstruída em 2007.
    vi:
      title: Hoàng hậu Myeongseong bị sát hại
      summary: Rạng sáng, binh lính và toán vũ trang do công sứ Nhật chỉ đạo xông vào Cung điện Gyeongbokgung, sát hại vị vương hậu đang tìm sự ủng hộ của Nga. Geoncheonggung, nơi bà mất, được phục dựng năm 2007.
    th:
      title: จักรพรรดินีมยองซองถูกปลงพระชนม์
      summary: ทหารและกลุ่มติดอาวุธที่ทูตญี่ปุ่นบงการบุกพระราชวังคยองบกกุงยามรุ่งสางและปลงพระชนม์พระมเหสีผู้หันไปพึ่งรัสเซีย ตำหนักคอนชองกุงที่เกิดเหตุสร้างขึ้นใหม่ใน ค.ศ. 2007
    id:
      title: Maharani Myeongseong dibunuh
      summary: Tentara dan kelompok bersenjata atas arahan utusan Jepang menyerbu Istana Gyeongbokgung saat fajar dan membunuh sang ratu, yang mencari dukungan Rusia. Geoncheonggung, tempat ia tewas, dibangun kembali pada 2007.
