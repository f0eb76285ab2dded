- id: 1464-fireworks-on-bugaksan
  year: 1464
  calendar: gregorian
  lunarDate: { year: 1464, month: 1, day: 4 }
  placeIds: [tour-264133]
  source:
    dataset: annals
    reference: wga_11001004_001
  texts:
    ko:
      title: 궁궐 뒷산의 새해 불꽃놀이
      summary: 새해를 맞아 세조가 경복궁 후원에 불꽃을 쏘는 대를 세우고 백악산 꼭대기에도 하늘로 솟는 불꽃을 설치했습니다. 그 봉우리가 오늘날 청와대 바로 뒤에 솟은 북악산입니다.
    en:
      title: New Year fireworks behind the palace
      summary: For the lunar New Year, King Sejo had a firework stand built in the garden behind Gyeongbokgung and rockets set up on the summit of Baegak. That peak is today's Bugaksan, which rises directly behind Cheong Wa Dae.
    ja:
      title: 王宮の裏山で新年の花火
      summary: 新年を迎え、世祖は景福宮の後苑に花火の台を組ませ、白岳の頂にも打ち上げ花火を仕掛けさせました。その峰が、いま青瓦台のすぐ後ろにそびえる北岳山です。
    zh-Hans:
      title: 宫后山上的新年烟火
      summary: 为庆贺新年，世祖命人在景福宫后苑搭起烟火架，又在白岳山顶布置直冲天空的火箭。那座山峰就是今天青瓦台正后方的北岳山。
    es:
      title: Fuegos de Año Nuevo tras el palacio
      summary: Por el Año Nuevo lunar, el rey Sejo hizo montar un castillo de fuegos artificiales en el jardín trasero de Gyeongbokgung y cohetes en la cima de Baegak. Ese pico es el actual Bugaksan, que se alza justo detrás de Cheong Wa Dae.
    pt:
      title: Fogos de Ano-Novo atrás do palácio
      summary: No Ano-Novo lunar, o rei Sejo mandou montar uma armação de fogos no jardim dos fundos de Gyeongbokgung e foguetes no topo de Baegak. Esse pico é o atual Bugaksan, que se ergue logo atrás de Cheong Wa Dae.
    vi:
      title: Pháo hoa năm mới sau hoàng cung
      summary: Nhân dịp năm mới, vua Sejo cho dựng giàn pháo hoa ở hậu uyển Gyeongbokgung và đặt pháo thăng thiên trên đỉnh Baegak. Ngọn núi ấy chính là Bugaksan ngày nay, vươn lên ngay sau Nhà Xanh.
    th:
      title: ดอกไม้ไฟปีใหม่หลังวัง
      summary: ในช่วงปีใหม่ตามจันทรคติ พระเจ้าเซโจให้ตั้งร้านดอกไม้ไฟในอุทยานหลังคยองบกกุง และติดตั้งพลุบนยอดเขาแพกัก ยอดเขานั้นคือพูกักซันในปัจจุบัน ซึ่งตั้งตระหง่านอยู่หลังชองวาแด
    id:
      title: Kembang api Tahun Baru di belakang istana
      summary: Menyambut Tahun Baru lunar, Raja Sejo menyuruh mendirikan panggung kembang api di taman belakang Gyeongbokgung dan memasang roket di puncak Baegak. Puncak itu kini bernama Bugaksan, yang menjulang tepat di belakang Cheong Wa Dae.
