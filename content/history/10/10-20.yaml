- id: 1696-an-yong-bok-testifies
  year: 1696
  calendar: gregorian
  lunarDate: { year: 1696, month: 9, day: 25 }
  placeIds: [tour-126101, tour-126106]
  source:
    dataset: annals
    reference: wsa_12209025_002
  texts:
    ko:
      title: 안용복, 일본에 다녀온 일을 진술하다
      summary: 허락 없이 일본에 다녀와 심문받던 뱃사람 안용복이 울릉도와 그 옆 섬이 조선 땅임을 주장했다고 진술했습니다. 한국은 이를 독도에 관한 중요한 기록으로 보며, 울릉도에 그의 기념관이 있습니다.
    en:
      title: An Yong-bok gives his testimony
      summary: Questioned over an unauthorised voyage to Japan, the boatman An Yong-bok said he had asserted Joseon's ownership of Ulleungdo and a neighbouring islet. Korea regards this as key evidence on Dokdo, and Ulleungdo has a memorial to him.
    ja:
      title: 安龍福の供述
      summary: 無断で日本へ渡り尋問された船乗りの安龍福が、鬱陵島と隣の島は朝鮮領だと主張してきたと述べました。韓国はこれを独島に関する重要な記録とみなし、鬱陵島に記念館があります。
    zh-Hans:
      title: 安龙福受审陈述
      summary: 因擅自赴日而受审的船夫安龙福供称，他曾主张郁陵岛及邻近小岛属于朝鲜。韩国视之为有关独岛的重要记录，郁陵岛上建有他的纪念馆。
    es:
      title: El testimonio de An Yong-bok
      summary: Interrogado por viajar sin permiso a Japón, el barquero An Yong-bok dijo haber defendido que Ulleungdo y un islote vecino eran de Joseon. Corea lo considera una prueba clave sobre Dokdo, y Ulleungdo le dedica un memorial.
    pt:
      title: O depoimento de An Yong-bok
      summary: Interrogado por viajar sem licença ao Japão, o barqueiro An Yong-bok disse ter defendido que Ulleungdo e uma ilhota vizinha eram de Joseon. A Coreia vê nisso uma prova central sobre Dokdo, e Ulleungdo lhe dedica um memorial.
    vi:
      title: Lời khai của An Yong-bok
      summary: Bị thẩm vấn vì tự ý sang Nhật, người lái thuyền An Yong-bok khai đã khẳng định Ulleungdo và đảo nhỏ gần đó thuộc Joseon. Hàn Quốc coi đây là tư liệu quan trọng về Dokdo, và Ulleungdo có nhà lưu niệm ông.
    th:
      title: อันยงบกให้การ
      summary: ชาวเรืออันยงบกซึ่งถูกสอบสวนฐานไปญี่ปุ่นโดยพลการให้การว่าได้ยืนยันว่าอุลลึงโดและเกาะข้างเคียงเป็นของโชซอน เกาหลีถือเป็นหลักฐานสำคัญเรื่องทกโด และอุลลึงโดมีหอรำลึกถึงเขา
    id:
      title: Kesaksian An Yong-bok
      summary: Diperiksa karena berlayar tanpa izin ke Jepang, pelaut An Yong-bok mengaku telah menegaskan Ulleungdo dan pulau tetangganya milik Joseon. Korea menganggapnya bukti penting soal Dokdo, dan Ulleungdo memiliki gedung peringatannya.
