- id: 1896-solar-calendar-adopted
  year: 1896
  calendar: gregorian
  lunarDate: { year: 1895, month: 11, day: 17 }
  placeIds: [tour-126508]
  source:
    dataset: kowiki-article
    reference: 갑오개혁
  texts:
    ko:
      title: 태양력 시행
      summary: 조선이 음력 11월 17일을 새해 첫날로 삼아 태양력을 쓰기 시작하고 연호를 건양으로 정했습니다. 고종이 경복궁에서 내린 명이었지만, 백성들은 그 뒤로도 음력 설을 쇠었습니다.
    en:
      title: Korea adopts the solar calendar
      summary: Joseon switched to the Gregorian calendar, turning the seventeenth day of the eleventh lunar month into New Year's Day of the Geonyang era. King Gojong issued the order at Gyeongbokgung Palace, but his subjects went on celebrating the lunar New Year.
    ja:
      title: 太陽暦の採用
      summary: 朝鮮は旧暦11月17日を元日として太陽暦に切り替え、年号を建陽と定めました。高宗が景福宮で下した命令でしたが、人々はその後も旧正月を祝い続けました。
    zh-Hans:
      title: 改用阳历
      summary: 朝鲜王朝改用公历，把农历十一月十七日定为元旦，并建年号为建阳。这道命令由高宗在景福宫颁布，但百姓此后依然过农历新年。
    es:
      title: Corea adopta el calendario solar
      summary: Joseon pasó al calendario gregoriano y convirtió el día diecisiete del undécimo mes lunar en el Año Nuevo de la era Geonyang. El rey Gojong dio la orden en el Palacio Gyeongbokgung, pero sus súbditos siguieron celebrando el Año Nuevo lunar.
    pt:
      title: A Coreia adota o calendário solar
      summary: Joseon passou ao calendário gregoriano e fez do dia dezessete do décimo primeiro mês lunar o Ano-Novo da era Geonyang. O rei Gojong deu a ordem no Palácio Gyeongbokgung, mas seus súditos continuaram a festejar o Ano-Novo lunar.
    vi:
      title: Joseon chuyển sang dương lịch
      summary: Joseon bắt đầu dùng dương lịch, lấy ngày 17 tháng 11 âm lịch làm ngày đầu năm của niên hiệu Geonyang. Vua Gojong ban lệnh này tại Cung điện Gyeongbokgung, nhưng dân chúng vẫn tiếp tục ăn Tết âm lịch.
    th:
      title: เกาหลีเริ่มใช้ปฏิทินสุริยคติ
      summary: โชซอนเปลี่ยนมาใช้ปฏิทินเกรกอเรียน โดยถือวันที่ 17 เดือน 11 ตามจันทรคติเป็นวันขึ้นปีใหม่ของรัชศกคอนยัง พระเจ้าโคจงมีพระราชโองการนี้ที่พระราชวังคยองบกกุง แต่ราษฎรยังคงฉลองปีใหม่ตามจันทรคติต่อมา
    id:
      title: Korea memakai kalender Masehi
      summary: Joseon beralih ke kalender Gregorius dan menjadikan tanggal tujuh belas bulan sebelas kalender lunar sebagai Tahun Baru era Geonyang. Raja Gojong mengeluarkan titah itu di Istana Gyeongbokgung, tetapi rakyatnya tetap merayakan Tahun Baru lunar.
