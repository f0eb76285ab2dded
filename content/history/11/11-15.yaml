- id: 1918-gyeongcheonsa-pagoda-returned
  year: 1918
  calendar: gregorian
  placeIds: [tour-129703]
  source:
    dataset: kowiki-article
    reference: 개성 경천사지 십층석탑
  texts:
    ko:
      title: 경천사 십층석탑이 돌아오다
      summary: '1907년 일본의 고관이 뜯어 간 고려의 대리석 탑이 국내외 언론의 비판 끝에 반환되었습니다. 오랜 복원을 거친 탑은 지금 국립중앙박물관 안에 서 있습니다.'
    en:
      title: A looted pagoda comes home
      summary: The ten-story marble pagoda of Gyeongcheonsa, carried off by a Japanese minister in 1907, was returned after years of criticism in the press. Following long restoration, the Goryeo masterpiece now towers inside the National Museum of Korea.
    ja:
      title: 敬天寺十層石塔が返還される
      summary: '1907年に日本の高官が持ち去った高麗の大理石の塔が、内外の報道による批判の末に返還されました。長い修復を経て、今は国立中央博物館の館内に立っています。'
    zh-Hans:
      title: 敬天寺十层石塔归来
      summary: '1907年被日本高官拆运走的高丽大理石塔，在舆论批评下终获归还。经过长期修复，它如今矗立在国立中央博物馆内。'
    es:
      title: Vuelve una pagoda expoliada
      summary: La pagoda de mármol de Gyeongcheonsa, que un ministro japonés se llevó en 1907, fue devuelta tras las críticas de la prensa. Ya restaurada, se alza dentro del Museo Nacional de Corea.
    pt:
      title: Um pagode saqueado volta
      summary: O pagode de mármore de Gyeongcheonsa, levado por um ministro japonês em 1907, foi devolvido após críticas da imprensa. Restaurado, ergue-se dentro do Museu Nacional da Coreia.
    vi:
      title: Ngôi tháp bị lấy đi trở về
      summary: Tháp cẩm thạch Gyeongcheonsa bị một đại thần Nhật mang đi năm 1907 được trả lại sau khi báo chí lên án. Qua thời gian dài tu bổ, tháp nay đứng trong Bảo tàng Quốc gia Hàn Quốc.
    th:
      title: เจดีย์ที่ถูกขนไปได้กลับคืน
      summary: เจดีย์หินอ่อนวัดคยองชอนซาที่เสนาบดีญี่ปุ่นขนไปใน ค.ศ. 1907 ถูกส่งคืนหลังสื่อวิจารณ์หนัก เมื่อบูรณะแล้วจึงตั้งอยู่ในพิพิธภัณฑสถานแห่งชาติเกาหลี
    id:
      title: Pagoda jarahan kembali
      summary: Pagoda marmer Gyeongcheonsa, yang dibawa seorang menteri Jepang pada 1907, dikembalikan setelah dikecam pers. Usai pemugaran panjang, pagoda itu menjulang di dalam Museum Nasional Korea.
