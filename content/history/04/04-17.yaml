- id: 1937-yi-sang-dies
  year: 1937
  calendar: gregorian
  placeIds: [tour-2037020]
  source:
    dataset: kowiki-article
    reference: 이상 (작가)
  texts:
    ko:
      title: 작가 이상 별세
      summary: 건축 기사 출신으로 시 오감도와 소설 날개를 써서 문단을 놀라게 한 이상이 스물여섯 살에 도쿄에서 숨졌습니다. 그가 20년 가까이 산 서촌의 집터 일부는 이상의 집으로 열려 있습니다.
    en:
      title: The writer Yi Sang dies
      summary: Yi Sang, the trained architect whose experimental poems and story The Wings startled Korean readers, died in Tokyo aged twenty-six. Part of the plot in Seochon where he lived for about twenty years is open as the House of Yi Sang.
    ja:
      title: 作家の李箱が死去
      summary: 建築技師出身で、実験的な詩と小説「翼」で読者を驚かせた李箱が、26歳で東京で亡くなりました。約20年暮らした西村の家の跡の一部は、「李箱の家」として公開されています。
    zh-Hans:
      title: 作家李箱逝世
      summary: 建筑师出身、以实验性诗歌和小说《翅膀》震动文坛的李箱在东京去世，年仅二十六岁。他在西村住了约二十年的宅址，有一部分作为“李箱之家”对外开放。
    es:
      title: Muere el escritor Yi Sang
      summary: Yi Sang, arquitecto de formación cuyos poemas experimentales y el relato Las alas asombraron a los lectores, murió en Tokio a los veintiséis años. Parte del solar de Seochon donde vivió unos veinte años está abierta como Casa de Yi Sang.
    pt:
      title: Morre o escritor Yi Sang
      summary: Yi Sang, arquiteto de formação cujos poemas experimentais e o conto Asas espantaram os leitores, morreu em Tóquio aos vinte e seis anos. Parte do terreno em Seochon onde viveu cerca de vinte anos está aberta como Casa de Yi Sang.
    vi:
      title: Nhà văn Yi Sang qua đời
      summary: Yi Sang, kiến trúc sư có thơ thể nghiệm và truyện Đôi cánh làm độc giả sửng sốt, mất ở Tokyo năm hai mươi sáu tuổi. Một phần khu đất ở Seochon nơi ông sống khoảng hai mươi năm nay mở cửa với tên Nhà Yi Sang.
    th:
      title: นักเขียนอีซังเสียชีวิต
      summary: อีซัง สถาปนิกผู้ทำให้นักอ่านตะลึงด้วยบทกวีแนวทดลองและเรื่องสั้นปีก เสียชีวิตที่โตเกียวด้วยวัย 26 ปี ส่วนหนึ่งของที่ดินในซอชนซึ่งเขาอาศัยราวยี่สิบปีเปิดให้ชมในชื่อบ้านอีซัง
    id:
      title: Sastrawan Yi Sang wafat
      summary: Yi Sang, arsitek yang puisi eksperimental dan cerpennya, Sayap, mengejutkan pembaca, wafat di Tokyo pada usia dua puluh enam. Sebagian lahan di Seochon tempat ia tinggal sekitar dua puluh tahun dibuka sebagai Rumah Yi Sang.
