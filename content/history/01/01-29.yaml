- id: 639-mireuksa-relics-enshrined
  year: 639
  calendar: lunar
  placeIds: [tour-127977]
  source:
    dataset: web
    reference: http://m.jjan.kr/article/20090119296762?site_preference=normal
  texts:
    ko:
      title: 백제 왕후, 미륵사에 사리를 모시다
      summary: 백제 무왕의 왕후가 왕의 장수를 빌며 미륵사 서쪽 석탑에 사리를 모셨습니다. 탑에서 나온 금판은 이 날짜와 함께 왕후가 귀족 사택적덕의 딸이라고 밝혀, 선화공주 전설을 다시 보게 했습니다.
    en:
      title: A Baekje queen enshrines relics
      summary: King Mu's queen placed Buddhist relics in the western pagoda of Mireuksa Temple, praying for his long life. A gold plate found inside gives the date and calls her a Baekje nobleman's daughter, casting doubt on the legend of Princess Seonhwa.
    ja:
      title: 百済の王后が舎利を奉安
      summary: 百済の武王の后が王の長寿を願い、弥勒寺の西の石塔に舎利を納めました。塔から出た金の板はこの日付とともに后を百済貴族の娘と記しており、善花公主の伝説に再考を迫りました。
    zh-Hans:
      title: 百济王后奉安舍利
      summary: 百济武王的王后为祈求国王长寿，将舍利供奉于弥勒寺西石塔。塔中出土的金板记下了这一日期，并称王后是百济贵族之女，使善花公主的传说受到质疑。
    es:
      title: Una reina de Baekje deposita reliquias
      summary: La esposa del rey Mu depositó reliquias budistas en la pagoda occidental del Templo Mireuksa y rogó por su larga vida. Una lámina de oro hallada dentro da la fecha y la llama hija de un noble de Baekje, lo que cuestiona la leyenda de la princesa Seonhwa.
    pt:
      title: Uma rainha de Baekje deposita relíquias
      summary: A esposa do rei Mu depositou relíquias budistas no pagode oeste do Templo Mireuksa, pedindo vida longa para ele. Uma placa de ouro achada ali traz a data e a chama de filha de um nobre de Baekje, pondo em dúvida a lenda da princesa Seonhwa.
    vi:
      title: Vương hậu Baekje an vị xá lợi
      summary: Vương hậu của vua Mu đặt xá lợi vào tháp tây Chùa Mireuksa để cầu cho vua trường thọ. Tấm vàng tìm thấy trong tháp ghi ngày này và cho biết bà là con một quý tộc Baekje, khiến truyền thuyết công chúa Seonhwa bị đặt dấu hỏi.
    th:
      title: ราชินีแพ็กเจบรรจุพระธาตุ
      summary: พระมเหสีของพระเจ้ามูบรรจุพระธาตุในเจดีย์ตะวันตกของวัดมีรึกซาเพื่อขอให้พระราชามีพระชนม์ยืนยาว แผ่นทองที่พบในเจดีย์ระบุวันนี้และบอกว่าพระนางเป็นธิดาขุนนางแพ็กเจ ทำให้ตำนานเจ้าหญิงซอนฮวาถูกตั้งคำถาม
    id:
      title: Ratu Baekje menyemayamkan relik
      summary: Permaisuri Raja Mu menyemayamkan relik Buddha di pagoda barat Kuil Mireuksa sambil mendoakan umur panjang sang raja. Lempeng emas di dalamnya mencatat tanggal ini dan menyebutnya putri bangsawan Baekje, sehingga legenda Putri Seonhwa diragukan.
- id: 2006-nam-june-paik-dies
  year: 2006
  calendar: gregorian
  placeIds: [tour-129764]
  source:
    dataset: kowiki-article
    reference: 백남준
  texts:
    ko:
      title: 백남준 별세
      summary: 서울에서 태어나 비디오 아트를 개척한 백남준이 미국 마이애미에서 세상을 떠났습니다. 모니터 1003대를 쌓아 올린 그의 탑 다다익선은 국립현대미술관 과천 한가운데에 서 있습니다.
    en:
      title: Nam June Paik dies
      summary: Nam June Paik, the Seoul-born pioneer of video art, died in Miami. His tower of 1,003 television screens, The More, the Better, rises through the centre of the National Museum of Modern and Contemporary Art in Gwacheon.
    ja:
      title: ナムジュン・パイクが死去
      summary: ソウルに生まれ、ビデオアートを切り開いたナムジュン・パイクがマイアミで亡くなりました。1003台のモニターを積み上げた塔「多多益善」は、国立現代美術館果川館の中央に立っています。
    zh-Hans:
      title: 白南准逝世
      summary: 生于首尔的录像艺术先驱白南准在迈阿密去世。他用一千零三台显示器垒成的高塔《多多益善》，矗立在国立现代美术馆果川馆的中央。
    es:
      title: Muere Nam June Paik
      summary: Nam June Paik, pionero del videoarte nacido en Seúl, murió en Miami. Su torre de 1003 pantallas, Cuanto más, mejor, se alza en el centro del Museo Nacional de Arte Moderno y Contemporáneo de Gwacheon.
    pt:
      title: Morre Nam June Paik
      summary: Nam June Paik, pioneiro da videoarte nascido em Seul, morreu em Miami. Sua torre de 1.003 telas, Quanto Mais, Melhor, ergue-se no centro do Museu Nacional de Arte Moderna e Contemporânea, em Gwacheon.
    vi:
      title: Nam June Paik qua đời
      summary: Nam June Paik, người tiên phong của nghệ thuật video sinh tại Seoul, qua đời ở Miami. Tòa tháp 1.003 màn hình Càng nhiều càng tốt của ông đứng giữa Bảo tàng Mỹ thuật Hiện đại Quốc gia ở Gwacheon.
    th:
      title: แพ็กนัมจุนถึงแก่กรรม
      summary: แพ็กนัมจุน ผู้บุกเบิกวิดีโออาร์ตซึ่งเกิดในโซล ถึงแก่กรรมที่ไมแอมี หอคอยจอโทรทัศน์ 1,003 เครื่องของเขาชื่อยิ่งมากยิ่งดี ตั้งอยู่กลางพิพิธภัณฑ์ศิลปะสมัยใหม่และร่วมสมัยแห่งชาติที่ควาชอน
    id:
      title: Nam June Paik wafat
      summary: Nam June Paik, pelopor seni video kelahiran Seoul, wafat di Miami. Menara 1.003 layar televisinya, Makin Banyak Makin Baik, menjulang di tengah Museum Nasional Seni Modern dan Kontemporer di Gwacheon.
