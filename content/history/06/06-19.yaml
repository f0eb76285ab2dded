- id: 1911-royal-library-handed-over
  year: 1911
  calendar: gregorian
  placeIds: [tour-127642]
  source:
    dataset: annals
    reference: wzc_10406019_002
  texts:
    ko:
      title: 총독부로 넘어간 규장각 도서
      summary: 국권을 빼앗긴 이듬해, 창덕궁에서 비롯된 왕실 도서관 규장각의 책이 모두 조선총독부에 넘겨졌습니다. 실록과 의궤를 비롯한 장서는 지금 서울대학교에 있고, 옛 건물은 후원에 남아 있습니다.
    en:
      title: The royal library changes hands
      summary: In the year after annexation, all the books of Gyujanggak, the royal library founded at Changdeokgung, were handed to the Japanese colonial government. The collection, including annals and records of state ceremonies, is now at Seoul National University, while its old hall remains in the palace garden.
    ja:
      title: 奎章閣の蔵書が総督府へ
      summary: 併合の翌年、昌徳宮に始まる王室図書館、奎章閣の蔵書がすべて朝鮮総督府に引き渡されました。実録や儀軌を含む蔵書は現在ソウル大学にあり、かつての建物は後苑に残っています。
    zh-Hans:
      title: 奎章阁藏书移交总督府
      summary: 被日本吞并的第二年，创设于昌德宫的王室图书馆奎章阁的全部藏书被移交给朝鲜总督府。包括实录和仪轨在内的藏书现存首尔大学，旧日的楼阁仍留在后苑。
    es:
      title: La biblioteca real cambia de manos
      summary: Un año después de la anexión, todos los libros de Gyujanggak, la biblioteca real fundada en Changdeokgung, pasaron al Gobierno colonial japonés. La colección, con anales y registros de ceremonias, está hoy en la Universidad Nacional de Seúl, y su antiguo edificio sigue en el jardín.
    pt:
      title: A biblioteca real muda de mãos
      summary: Um ano após a anexação, todos os livros de Gyujanggak, a biblioteca real fundada em Changdeokgung, passaram ao governo colonial japonês. O acervo, com anais e registros de cerimônias, está hoje na Universidade Nacional de Seul, e o antigo prédio continua no jardim.
    vi:
      title: Thư viện hoàng gia đổi chủ
      summary: Một năm sau khi bị thôn tính, toàn bộ sách của Gyujanggak, thư viện hoàng gia lập ở Changdeokgung, bị giao cho chính quyền thuộc địa Nhật. Kho sách gồm thực lục và ghi chép nghi lễ nay ở Đại học Quốc gia Seoul, còn tòa lầu cũ vẫn trong hậu uyển.
    th:
      title: หอสมุดหลวงเปลี่ยนมือ
      summary: หนึ่งปีหลังถูกผนวก หนังสือทั้งหมดของคยูจังกัก หอสมุดหลวงที่ก่อตั้งในชางด็อกกุง ถูกส่งมอบให้รัฐบาลอาณานิคมญี่ปุ่น หนังสือซึ่งรวมพงศาวดารและบันทึกพระราชพิธีปัจจุบันอยู่ที่มหาวิทยาลัยแห่งชาติโซล ส่วนอาคารเดิมยังอยู่ในอุทยาน
    id:
      title: Perpustakaan kerajaan berpindah tangan
      summary: Setahun setelah aneksasi, semua buku Gyujanggak, perpustakaan kerajaan yang didirikan di Changdeokgung, diserahkan kepada pemerintah kolonial Jepang. Koleksinya, termasuk babad dan catatan upacara, kini ada di Universitas Nasional Seoul, sedangkan gedung lamanya tetap di taman istana.
