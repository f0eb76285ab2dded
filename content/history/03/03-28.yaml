- id: 1969-first-korean-cardinal
  year: 1969
  calendar: gregorian
  placeIds: [tour-126804]
  source:
    dataset: kowiki-day-page
    reference: '03-28'
  texts:
    ko:
      title: 한국의 첫 추기경
      summary: 교황 바오로 6세가 서울대교구장 김수환을 한국인 최초의 추기경으로 임명했습니다. 그가 이끄는 동안 명동성당은 군사 정권에 맞선 학생과 노동자의 피난처가 되었습니다.
    en:
      title: Korea's first cardinal
      summary: Pope Paul the Sixth named Stephen Kim Sou-hwan, the archbishop of Seoul, as the first Korean cardinal. Under his leadership Myeongdong Cathedral became a refuge for students and workers who stood up to military rule.
    ja:
      title: 韓国初の枢機卿
      summary: 教皇パウロ6世が、ソウル大司教の金寿煥を韓国人初の枢機卿に任命しました。彼のもとで明洞聖堂は、軍事政権に立ち向かう学生や労働者の避難所となりました。
    zh-Hans:
      title: 韩国首位枢机
      summary: 教宗保禄六世任命首尔总主教金寿焕为首位韩国籍枢机。在他的带领下，明洞圣堂成为反抗军事政权的学生和工人的庇护所。
    es:
      title: El primer cardenal de Corea
      summary: El papa Pablo Sexto nombró a Esteban Kim Sou-hwan, arzobispo de Seúl, primer cardenal coreano. Bajo su guía, la Catedral de Myeongdong se convirtió en refugio de estudiantes y obreros enfrentados al régimen militar.
    pt:
      title: O primeiro cardeal da Coreia
      summary: O papa Paulo Sexto nomeou Estêvão Kim Sou-hwan, arcebispo de Seul, o primeiro cardeal coreano. Sob sua liderança, a Catedral de Myeongdong virou refúgio de estudantes e trabalhadores que enfrentavam o regime militar.
    vi:
      title: Hồng y đầu tiên của Hàn Quốc
      summary: Giáo hoàng Phaolô Đệ lục phong Tổng giám mục Seoul Kim Sou-hwan làm hồng y người Hàn đầu tiên. Dưới sự dẫn dắt của ngài, Nhà thờ Myeongdong trở thành nơi che chở sinh viên và công nhân chống chế độ quân sự.
    th:
      title: พระคาร์ดินัลองค์แรกของเกาหลี
      summary: สมเด็จพระสันตะปาปาเปาโลที่ 6 ทรงแต่งตั้งคิมซูฮวัน อัครมุขนายกแห่งโซล เป็นพระคาร์ดินัลชาวเกาหลีองค์แรก ในสมัยของท่าน อาสนวิหารมยองดงเป็นที่พึ่งของนักศึกษาและแรงงานที่ต่อต้านรัฐบาลทหาร
    id:
      title: Kardinal pertama Korea
      summary: Paus Paulus Keenam mengangkat Uskup Agung Seoul, Stefanus Kim Sou-hwan, sebagai kardinal Korea pertama. Di bawah kepemimpinannya, Katedral Myeongdong menjadi tempat berlindung mahasiswa dan buruh yang menentang rezim militer.
