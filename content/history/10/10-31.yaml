- id: 1301-birth-of-taego-bou
  year: 1301
  calendar: gregorian
  lunarDate: { year: 1301, month: 9, day: 21 }
  placeIds: [tour-127220]
  source:
    dataset: kowiki-article
    reference: 보우 (고려)
  texts:
    ko:
      title: 태고 보우가 태어나다
      summary: 공민왕의 스승으로 갈라진 선종을 하나로 모으려 했고, 오늘날 한국 불교의 큰 종단들이 조사로 받드는 보우가 태어났습니다. 그가 머문 북한산 태고사에 승탑과 비가 있습니다.
    en:
      title: The Seon master Taego Bou is born
      summary: Taego Bou, the royal teacher who sought to unite Goryeo's meditation schools and whom Korea's main Buddhist orders honour as a patriarch, was born. His stupa and stele stand at Taegosa, his hermitage high on Bukhansan.
    ja:
      title: 太古普愚の誕生
      summary: 王の師として高麗の禅宗の統合に努め、今の韓国仏教の主要宗派が祖師と仰ぐ普愚が生まれました。暮らした北漢山の太古寺に、僧塔と碑があります。
    zh-Hans:
      title: 太古普愚诞生
      summary: 身为王师、致力统合高丽禅宗、被今日韩国主要宗派尊为祖师的普愚出生。他住过的北汉山太古寺存有他的僧塔和石碑。
    es:
      title: Nace el maestro Taego Bou
      summary: Nació Taego Bou, preceptor real que quiso unir las escuelas de meditación de Goryeo y patriarca de las grandes órdenes budistas coreanas. Su estupa y su estela están en Taegosa, su ermita en lo alto del Bukhansan.
    pt:
      title: Nasce o mestre Taego Bou
      summary: Nasceu Taego Bou, preceptor real que buscou unir as escolas de meditação de Goryeo e patriarca das grandes ordens budistas coreanas. Sua estupa e sua estela ficam em Taegosa, seu eremitério no alto do Bukhansan.
    vi:
      title: Thiền sư Taego Bou chào đời
      summary: Taego Bou, vị vương sư muốn hợp nhất các phái thiền Goryeo và được các tông phái lớn của Phật giáo Hàn Quốc tôn làm tổ, chào đời. Tháp và bia của ngài ở chùa Taegosa trên núi Bukhansan, nơi ngài từng tu.
    th:
      title: พระอาจารย์แทโกโพอูถือกำเนิด
      summary: แทโกโพอู ราชครูผู้พยายามรวมสำนักเซนของโครยอและเป็นบูรพาจารย์ของนิกายหลักในเกาหลี ถือกำเนิด สถูปและศิลาจารึกของท่านอยู่ที่วัดแทโกซาบนเขาพุกฮันซันซึ่งท่านเคยพำนัก
    id:
      title: Guru Seon Taego Bou lahir
      summary: Taego Bou, guru raja yang berupaya menyatukan aliran meditasi Goryeo dan dihormati ordo utama Buddha Korea sebagai patriark, lahir. Stupa dan prasastinya berada di Taegosa, pertapaannya di ketinggian Bukhansan.
