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
      summary: The ten-storey marble pagoda of Gyeongcheonsa, carried off by a Japanese minister in 1907, was returned after years of criticism in the press. Following long restoration, the Goryeo masterpiece now towers inside the National Museum of Korea.
    ja:
      title: 敬天寺十層石塔が返還される
      summary: '1907年に日本の高官が持ち去った高麗の大理石塔の傑作、敬天寺十層石塔が、長年にわたる内外の報道の批判の末に返還されました。長い修復を経て、今は国立中央博物館の館内に立っています。'
    zh-Hans:
      title: 敬天寺十层石塔归来
      summary: '1907年被日本高官拆运走的敬天寺十层大理石塔，在多年的舆论批评下终获归还。经过长期修复，这件高丽杰作如今矗立在国立中央博物馆内。'
    es:
      title: Vuelve una pagoda expoliada
      summary: La pagoda de mármol de diez pisos de Gyeongcheonsa, que un ministro japonés se llevó en 1907, fue devuelta tras años de críticas en la prensa. Después de una larga restauración, esta obra maestra de Goryeo se alza dentro del Museo Nacional de Corea.
    pt:
      title: Um pagode saqueado volta
      summary: O pagode de mármore de dez andares de Gyeongcheonsa, levado por um ministro japonês em 1907, foi devolvido após anos de críticas da imprensa. Depois de longa restauração, a obra-prima de Goryeo ergue-se dentro do Museu Nacional da Coreia.
    vi:
      title: Ngôi tháp bị lấy đi trở về
      summary: Tháp cẩm thạch mười tầng Gyeongcheonsa bị một đại thần Nhật mang đi năm 1907 được trả lại sau nhiều năm báo chí lên án. Qua thời gian dài tu bổ, kiệt tác thời Goryeo nay đứng trong Bảo tàng Quốc gia Hàn Quốc.
    th:
      title: เจดีย์ที่ถูกขนไปได้กลับคืน
      summary: เจดีย์หินอ่อนสิบชั้นวัดคยองชอนซาที่เสนาบดีญี่ปุ่นขนไปใน ค.ศ. 1907 ถูกส่งคืนหลังสื่อวิจารณ์อยู่หลายปี หลังการบูรณะอันยาวนาน ผลงานชิ้นเอกสมัยโครยอนี้ตั้งอยู่ในพิพิธภัณฑสถานแห่งชาติเกาหลี
    id:
      title: Pagoda jarahan kembali
      summary: Pagoda marmer sepuluh tingkat Gyeongcheonsa, yang dibawa seorang menteri Jepang pada 1907, dikembalikan setelah bertahun-tahun dikecam pers. Usai pemugaran panjang, mahakarya Goryeo itu menjulang di dalam Museum Nasional Korea.
